import {
  estimateHomeSupport,
  parseAmount,
  parseClaimedAmount,
  parseHouseholdSize,
  SUPPORT_TYPES,
} from '@beneficiary/rules';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '../../../shared/components/Chips';
import { FieldFrame } from '../../../shared/components/FieldFrame';
import { QueryView, Staleness } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { AmountField, TextField } from '../../../shared/components/TextField';
import { useFormat } from '../../../shared/hooks/useFormat';
import { LiveResult } from '../components/LiveResult';
import { NothingPublished } from '../components/NothingPublished';
import { SupportCard } from '../components/SupportCard';
import { useSupportBrackets } from '../hooks/useSupportBrackets';
import { useTypedNumber } from '../hooks/useTypedNumber';

function SupportForm({ brackets, scrollRef }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [supportType, setSupportType] = useState(SUPPORT_TYPES[0]);
  const [cost, costField] = useTypedNumber(parseClaimedAmount);
  const [people, peopleField] = useTypedNumber(parseHouseholdSize);
  const [income, incomeField] = useTypedNumber(parseAmount);

  const facts = { supportType, costCents: cost.cents, householdSize: people.size, incomeCents: income.cents };
  const support = cost.error || people.error || income.error ? null : estimateHomeSupport(facts, brackets);
  const types = SUPPORT_TYPES.map((value) => ({ value, label: t(`simulators.support.types.${value}`) }));

  return (
    <>
      <FieldFrame label={t('simulators.support.type')}>
        <Chips
          label={t('simulators.support.type')}
          options={types}
          value={supportType}
          onChange={setSupportType}
        />
      </FieldFrame>
      <AmountField label={t('simulators.support.cost')} {...costField} />
      <TextField
        label={t('simulators.support.size')}
        hint={t('simulators.support.sizeHint')}
        inputMode="numeric"
        maxLength={3}
        {...peopleField}
      />
      <LiveResult
        scrollRef={scrollRef}
        lastField={
          <AmountField
            label={t('simulators.support.income')}
            hint={t('simulators.support.incomeHint')}
            maxLength={11}
            {...incomeField}
          />
        }
        spoken={support && `${t('simulators.support.result')}: ${format.money(support.supportCents)}`}
        prompt={t('simulators.support.prompt')}
      >
        <SupportCard support={support} costCents={cost.cents} />
      </LiveResult>
    </>
  );
}

export function HomeSupportSimulatorScreen() {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const query = useSupportBrackets();
  return (
    <Screen
      back
      scrollRef={scrollRef}
      title={t('screens.HomeSupportSimulator')}
      subtitle={t('simulators.support.subtitle')}
    >
      <Staleness query={query} />
      <QueryView query={query}>
        {(brackets) =>
          brackets.length > 0 ? (
            <SupportForm brackets={brackets} scrollRef={scrollRef} />
          ) : (
            <NothingPublished />
          )
        }
      </QueryView>
    </Screen>
  );
}
