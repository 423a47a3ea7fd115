// Both ledgers of a category. They and its figures come from two calls, so one can be older than the other.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { QueryPlaceholder } from '../../../shared/components/QueryView';
import { Skeleton } from '../../../shared/components/Skeleton';
import { useCanSend } from '../../../shared/hooks/useSession';
import { addsUpTo } from '../hooks/useRequestsBehind';
import { Ledger } from './Ledger';

export function RequestsBehind({ usage, limits, requests, onRefresh }) {
  const { t } = useTranslation();
  const canRefresh = useCanSend();
  const { query, loaded } = requests;
  const agree = addsUpTo(usage, requests);

  const { refetch } = limits;
  const figuresLag = !agree && loaded && canRefresh && query.dataUpdatedAt > limits.dataUpdatedAt;
  useEffect(() => {
    if (figuresLag) refetch();
  }, [figuresLag, refetch]);

  if (!agree && !query.data) return <QueryPlaceholder query={query} />;
  if (!agree && !loaded) return <Skeleton />;
  return (
    <>
      {!agree && !limits.isFetching && (
        <Notice tone="warning" text={t('limits.ledger.outOfStep')}>
          {canRefresh && <Button variant="plain" label={t('common.tryAgain')} onPress={onRefresh} />}
        </Notice>
      )}
      <Ledger kind="used" ledger={requests.used} />
      <Ledger kind="pending" ledger={requests.pending} />
    </>
  );
}
