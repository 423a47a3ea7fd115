import {
  dayShownFor,
  lastYearOpenUntil,
  parseClaimedAmount,
  parseQuantity,
  yearOf,
} from '@beneficiary/rules';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../../shared/components/FieldFrame';
import { QueryPlaceholder } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { AmountField } from '../../../shared/components/TextField';
import { YearChips } from '../../../shared/components/YearChips';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useToday } from '../../../shared/hooks/useToday';
import { SignInButton } from '../../auth';
import { MemberSelect, useHousehold } from '../../household';
import { EstimateCard, useEstimate } from '../../limits';
import { CareTypeSelect, QuantityField, useTariff } from '../../tariff';
import { LiveResult } from '../components/LiveResult';
import { NothingPublished } from '../components/NothingPublished';
import { useTypedNumber } from '../hooks/useTypedNumber';

export function RefundSimulatorScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const scrollRef = useRef(null);
  const askedForLastYear = Number(params.year) === yearOf(today) - 1;
  const [year, setYear] = useState(askedForLastYear ? Number(params.year) : yearOf(today));
  const [chosenId, setMemberId] = useState(params.beneficiaryId);
  const [careTypeCode, setCareTypeCode] = useState(params.careTypeCode);
  const [{ quantity }, { onChangeText, ...quantityField }] = useTypedNumber(
    parseQuantity,
    params.quantity ?? '1',
  );
  const [price, priceField] = useTypedNumber(parseClaimedAmount, params.price);

  const members = useHousehold().data?.members;
  const member = members?.find(({ id }) => id === chosenId) ?? members?.[0];
  const tariff = useTariff(year);
  const care = { beneficiaryId: member?.id, careDate: dayShownFor(year, today) };
  const offered = tariff.data?.careTypesOn(care.careDate);
  const estimate = useEstimate({
    ...care,
    lineItems: [{ careTypeCode, quantity, claimedCents: price.cents }],
  });
  const typed = { year, careTypeCode, quantity: quantityField.value, price: priceField.value };
  const spoken =
    estimate &&
    t('simulators.refund.spoken', {
      refund: format.money(estimate.payableCents),
      rest: format.money(estimate.outOfPocketCents),
    });

  return (
    <Screen
      back
      scrollRef={scrollRef}
      title={t('screens.RefundSimulator')}
      subtitle={t('simulators.refund.subtitle')}
    >
      {(askedForLastYear || lastYearOpenUntil(today)) && (
        <FieldFrame label={t('simulators.refund.year')}>
          <YearChips label={t('simulators.refund.year')} value={year} onChange={setYear} />
        </FieldFrame>
      )}
      {!tariff.data && <QueryPlaceholder query={tariff} />}
      {offered?.length === 0 && <NothingPublished />}
      {offered?.length > 0 && (
        <>
          {member && <MemberSelect members={members} value={member.id} onChange={setMemberId} />}
          <CareTypeSelect {...care} value={careTypeCode} onChange={setCareTypeCode} />
          <QuantityField {...quantityField} onChange={onChangeText} />
          <LiveResult
            scrollRef={scrollRef}
            lastField={
              <AmountField
                label={t('simulators.refund.price')}
                hint={quantity > 1 ? t('simulators.refund.priceOfAll', { quantity }) : undefined}
                {...priceField}
              />
            }
            spoken={spoken}
            prompt={t('simulators.refund.prompt')}
          >
            <EstimateCard estimate={estimate} />
            {estimate?.usageLeftOut === 'visitor' && (
              <SignInButton returnTo={{ name: 'RefundSimulator', params: typed }} />
            )}
          </LiveResult>
        </>
      )}
    </Screen>
  );
}
