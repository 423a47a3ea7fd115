import { SENT_STATES } from '@beneficiary/rules';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '../../../shared/components/Chips';
import { EmptyState } from '../../../shared/components/EmptyState';
import { MorePages } from '../../../shared/components/MorePages';
import { Notice } from '../../../shared/components/Notice';
import { QueryPlaceholder, Staleness } from '../../../shared/components/QueryView';
import { ListScreen } from '../../../shared/components/Screen';
import { Skeleton } from '../../../shared/components/Skeleton';
import { useGoTo } from '../../../shared/hooks/useGoTo';
import { itemsIn } from '../../../shared/hooks/useHolderQuery';
import { useNextPage } from '../../../shared/hooks/useNextPage';
import { useCanSend } from '../../../shared/hooks/useSession';
import { StorageNotices, useArrivalCheck, useDrafts } from '../../drafts';
import { DraftRow } from '../components/DraftRow';
import { NewRefundButton } from '../components/NewRefundButton';
import { RefundRow } from '../components/RefundRow';
import { useSaveRefund } from '../hooks/useJustSent';
import { useRefundPages } from '../hooks/useRefunds';

const ROW_SKELETON = { height: 110 };

// Only a sent request has a state; a draft has a step.
const renderRow = ({ item }) => (item.state ? <RefundRow refund={item} /> : <DraftRow draft={item} />);

export function RefundsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const state = SENT_STATES.find((sentState) => sentState === route.params?.state);
  const query = useRefundPages({ state });
  const canLoad = useCanSend();
  const drafts = useDrafts();
  useArrivalCheck(useSaveRefund());

  const sent = itemsIn(query.data);
  // A request can be in the list before its draft is confirmed and erased, and must not show twice.
  const unsent = state ? [] : drafts.filter((draft) => !sent.some(({ id }) => id === draft.id));
  const rows = [...unsent, ...sent];
  const empty = rows.length === 0 && query.data !== undefined;

  let foot = <MorePages query={query} />;
  if (!query.data) foot = <QueryPlaceholder query={query} skeleton={ROW_SKELETON} />;
  else if (query.isLoading && query.isPartial) foot = <Skeleton {...ROW_SKELETON} count={1} />;

  // The list tells of its end once for each length, perhaps before it can load more, so that is remembered.
  const [lengthAtEnd, setLengthAtEnd] = useState(null);
  useNextPage(query, canLoad && lengthAtEnd === rows.length);

  const startRefund = () => goTo('RefundWizard');
  const filters = [undefined, ...SENT_STATES].map((value) => ({
    value,
    label: t(value ? `refunds.states.${value}` : 'refunds.list.all'),
  }));

  return (
    <ListScreen
      title={t('screens.Refunds')}
      onRefresh={query.refetch}
      floating={!empty && <NewRefundButton onPress={startRefund} />}
      list={{
        data: rows,
        renderItem: renderRow,
        onEndReached: () => setLengthAtEnd(rows.length),
        ListFooterComponent: foot,
      }}
    >
      <Chips
        oneLine
        label={t('refunds.list.filter')}
        options={filters}
        value={state}
        onChange={(chosen) => navigation.setParams({ state: chosen })}
      />
      <Staleness query={query} />
      {query.data && query.isPartial && (!canLoad || query.isRefetchError) && (
        <Notice text={t('refunds.list.partial')} />
      )}
      <StorageNotices />
      {empty && (
        <EmptyState
          icon={ReceiptText}
          title={t('refunds.list.none')}
          text={t(state ? 'refunds.list.noneInState' : 'refunds.list.noneHelp')}
          action={{ icon: Plus, label: t('screens.RefundWizard'), onPress: startRefund }}
        />
      )}
    </ListScreen>
  );
}
