import { approachingDeadline, checkCareDate } from '@beneficiary/rules';

/** What the holder should do something about in a draft, the most pressing first. Each is `{ kind, tone }`. */
export function concernsOf({ careDate, unconfirmed, failure, refusals }, today) {
  if (unconfirmed) return [{ kind: 'unconfirmed', tone: 'warning' }];
  const dateFault = checkCareDate(careDate, today);
  if (dateFault === 'care_date_too_old') return [{ kind: 'tooOld', tone: 'error' }];
  const lastDay = !dateFault && approachingDeadline(careDate, today);
  return [
    failure && {
      kind: failure.code === 'already_sent' ? 'changesNotSent' : 'notSent',
      tone: 'error',
      failure,
    },
    refusals.length > 0 && { kind: 'fileRefused', tone: 'error' },
    lastDay && { kind: 'sendBy', tone: 'warning', lastDay },
  ].filter(Boolean);
}
