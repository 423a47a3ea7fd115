// The requests behind a category's figures.
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { QueryPlaceholder } from '../../../shared/components/QueryView';
import { Skeleton } from '../../../shared/components/Skeleton';
import { useCanSend } from '../../../shared/hooks/useSession';
import { useRequestsBehind } from '../hooks/useRequestsBehind';
import { Ledger } from './Ledger';

export function RequestsBehind({ usage, limits }) {
  const { t } = useTranslation();
  const canRefresh = useCanSend();
  const { query, ledgers, status } = useRequestsBehind(usage, limits);
  const isComplete = status === 'complete';
  const retry = () => Promise.all([limits.refetch(), query.refetch()]);

  if (!isComplete && !query.data) return <QueryPlaceholder query={query} />;
  if (status === 'loading') return <Skeleton />;
  return (
    <>
      {!isComplete && (
        <Notice tone="warning" text={t('limits.ledger.outOfStep')}>
          {canRefresh && <Button variant="plain" label={t('common.tryAgain')} onPress={retry} />}
        </Notice>
      )}
      <Ledger kind="used" ledger={ledgers.used} elsewhere={isComplete} />
      <Ledger kind="pending" ledger={ledgers.pending} elsewhere={isComplete} />
      <Ledger kind="earlier" ledger={ledgers.earlier} />
    </>
  );
}
