import { lastYearOpenUntil, parseClaimedAmount, yearOf } from '@beneficiary/rules';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../../shared/components/FieldFrame';
import { QueryPlaceholder } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { AmountField } from '../../../shared/components/TextField';
import { YearChips } from '../../../shared/components/YearChips';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useToday } from '../../../shared/hooks/useToday';
import { MemberSelect, useHousehold } from '../../household';
import { EstimateCard, useEstimate } from '../../limits';
import { CareTypeSelect, useCareTypes } from '../../tariff';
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
  const [price, priceField] = useTypedNumber(parseClaimedAmount);

  const members = useHousehold().data?.members;
  const member = members?.find(({ id }) => id === chosenId) ?? members?.[0];
  const tariff = useCareTypes(year);
  const careType = tariff.data?.find(({ code }) => code === careTypeCode);
  const estimate = useEstimate({ beneficiaryId: member?.id, careType, priceCents: price.cents, year });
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
      {tariff.data?.length === 0 && <NothingPublished />}
      {tariff.data?.length > 0 && (
        <>
          {member && <MemberSelect members={members} value={member.id} onChange={setMemberId} />}
          <CareTypeSelect careTypes={tariff.data} value={careTypeCode} onChange={setCareTypeCode} />
          <LiveResult
            scrollRef={scrollRef}
            lastField={<AmountField label={t('simulators.refund.price')} {...priceField} />}
            spoken={spoken}
            prompt={t('simulators.refund.prompt')}
          >
            <EstimateCard estimate={estimate} />
          </LiveResult>
        </>
      )}
    </Screen>
  );
}
