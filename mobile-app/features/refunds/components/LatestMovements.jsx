// The family's latest refund movements, for Home.
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ListRow, RowGroup } from '../../../shared/components/ListRow';
import { QueryView, Staleness } from '../../../shared/components/QueryView';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useGoTo } from '../../../shared/hooks/useGoTo';
import { useCareTitle } from '../hooks/useCareTitle';
import { useLatestMovements } from '../hooks/useRefunds';
import { STEP_LOOKS, stepTitleKey } from './stateLooks';

function MovementRow({ movement }) {
  const { t } = useTranslation();
  const format = useFormat();
  const goTo = useGoTo();
  const care = useCareTitle()(movement);
  const { refundId, state, event, beneficiaryName, amountCents, at } = movement;
  const step = event ?? state;
  const [title, day] = [t(stepTitleKey(step)), format.day(at)];
  const amount = amountCents === null ? null : format.money(amountCents);
  return (
    <ListRow
      {...STEP_LOOKS[step]}
      title={title}
      subtitle={`${beneficiaryName}\n${care}`}
      aria-label={[title, care, beneficiaryName, amount, day].filter(Boolean).join(', ')}
      trailing={
        <>
          {amount && (
            <Text variant="strong" tone={step === 'paid' ? 'success' : 'text'}>
              {amount}
            </Text>
          )}
          <Text variant="caption" tone="secondary">
            {day}
          </Text>
        </>
      }
      onPress={() => goTo('RefundDetail', { id: refundId })}
    />
  );
}

export function LatestMovements() {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const query = useLatestMovements();
  const seeAll = query.data?.length > 0 && (
    <Button
      variant="plain"
      label={t('refunds.movements.seeAll')}
      onPress={() => goTo('Refunds', { state: undefined })}
    />
  );
  return (
    <Section title={t('refunds.movements.title')} action={seeAll}>
      <QueryView query={query}>
        {(movements) =>
          movements.length === 0 ? (
            <EmptyState icon={ReceiptText} title={t('refunds.movements.none')} />
          ) : (
            <RowGroup>
              {movements.map((movement) => (
                <MovementRow key={movement.id} movement={movement} />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
      <Staleness query={query} />
    </Section>
  );
}
