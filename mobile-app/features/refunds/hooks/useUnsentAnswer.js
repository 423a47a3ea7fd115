import { useTranslation } from 'react-i18next';
import { useAnswers, useSendingState } from '../../drafts';

function situationOf({ unconfirmed, failure, files }, sending) {
  if (sending) return { kind: 'sending', tone: 'info' };
  if (unconfirmed) return { kind: 'unconfirmed', tone: 'warning' };
  if (failure) return { kind: 'failed', tone: 'error' };
  return files.length > 0 ? { kind: 'chosen', tone: 'warning' } : { kind: 'refused', tone: 'error' };
}

/** The answer to a request that is still on the phone, with a `text` and a `tone` for how it stands; or null. */
export function useUnsentAnswer(refundId) {
  const { t } = useTranslation();
  const answer = useAnswers().find((candidate) => candidate.refundId === refundId);
  const { sending } = useSendingState(answer?.id);
  if (!answer) return null;
  const { kind, tone } = situationOf(answer, sending);
  return { ...answer, tone, text: t(`refunds.unsentAnswer.${kind}`, { count: answer.files.length }) };
}
