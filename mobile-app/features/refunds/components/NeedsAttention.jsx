// For Home: what cannot go on without the holder. Nothing shows while there is none.
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ListRow, RowGroup } from '../../../shared/components/ListRow';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { useGoTo } from '../../../shared/hooks/useGoTo';
import { useArrivalCheck } from '../../drafts';
import { useAttention } from '../hooks/useAttention';
import { useCareTitle } from '../hooks/useCareTitle';
import { useDraftSummary } from '../hooks/useDraftSummary';
import { useSaveRefund } from '../hooks/useJustSent';
import { useUnsentAnswer } from '../hooks/useUnsentAnswer';
import { STATE_LOOKS } from './stateLooks';

// With the cards above and New refund below, this many fit on the first screen.
const SHOWN_AT_FIRST = 2;
const CONCERN_ICONS = { unconfirmed: STATE_LOOKS.unconfirmed.icon, sendBy: CalendarClock };

function AttentionRow({ request, title, notes, ...props }) {
  const about = [useCareTitle()(request), request.beneficiaryName].filter(Boolean);
  return (
    <ListRow
      title={title}
      subtitle={about.join('\n')}
      aria-label={[title, ...about, ...notes.map(({ text }) => text)].join(', ')}
      {...props}
    >
      {notes.map(({ text, tone }) => (
        <Text key={text} variant="label" tone={tone}>
          {text}
        </Text>
      ))}
    </ListRow>
  );
}

function AwaitingRow({ refund }) {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const answer = useUnsentAnswer(refund.id);
  return (
    <AttentionRow
      {...STATE_LOOKS.awaiting_documents}
      request={refund}
      title={t('refunds.attention.documents')}
      notes={answer ? [answer] : []}
      onPress={() => goTo('RefundDetail', { id: refund.id })}
    />
  );
}

function ConcernedDraftRow({ draft }) {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const facts = useDraftSummary(draft);
  const [first, ...others] = facts.concerns;
  const look = first
    ? { icon: CONCERN_ICONS[first.kind] ?? CircleAlert, tone: first.tone, title: first.text }
    : { ...STATE_LOOKS.sending, title: t('refunds.states.sending') };
  return (
    <AttentionRow
      {...look}
      request={facts}
      notes={others}
      onPress={() => goTo('RefundWizard', { draftId: draft.id })}
    />
  );
}

export function NeedsAttention() {
  const { t } = useTranslation();
  const { awaiting, drafts, count } = useAttention();
  const [showsAll, setShowsAll] = useState(false);
  useArrivalCheck(useSaveRefund());
  if (count === 0) return null;

  const rows = [
    ...drafts.map((draft) => <ConcernedDraftRow key={draft.id} draft={draft} />),
    ...awaiting.map((refund) => <AwaitingRow key={refund.id} refund={refund} />),
  ];
  const toggle = count > SHOWN_AT_FIRST && (
    <Button
      variant="plain"
      label={t(showsAll ? 'refunds.attention.showFewer' : 'refunds.attention.showAll', { total: count })}
      aria-expanded={showsAll}
      onPress={() => setShowsAll(!showsAll)}
    />
  );
  return (
    <Section title={t('refunds.attention.title')} action={toggle}>
      <RowGroup>{showsAll ? rows : rows.slice(0, SHOWN_AT_FIRST)}</RowGroup>
    </Section>
  );
}
