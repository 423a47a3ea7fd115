import { firstToRunOut, limitStatus, remaining } from '@beneficiary/rules';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useThisYear } from '../../../shared/hooks/useToday';

export const STATUS_TONES = {
  not_covered: 'secondary',
  used_up: 'error',
  nearly_used: 'warning',
  available: 'primary',
  no_limit: 'secondary',
};

/**
 * A category in words: its two `measures`, money and acts; short `remarks` for its row; `outlook`, the sentences for
 * its own screen; and the one `sentence` that a screen reader says.
 */
export function useCategoryWords({ name, usage, cover }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const isPast = usage.year < useThisYear();
  const { year, periodYears } = usage;
  const { status, centsLeft, actsLeft, mostCents, moreAvailableIn } = cover;
  const isClosed = mostCents === 0;
  const acts = (count) => t('limits.acts', { count });

  function measure(kind, say, figures, headline) {
    const { limit, used, left } = figures;
    const ownStatus = left === null ? 'no_limit' : limitStatus(used + left, used);
    const said = { used: say(used), limit: limit !== null && say(limit), left: headline };
    return {
      ...{ kind, headline, ...figures },
      tone: STATUS_TONES[isClosed ? status : ownStatus],
      caption:
        limit === null
          ? t('limits.usedAlone', said)
          : t('limits.usedOf', { ...said, used: kind === 'money' ? said.used : used }),
      spoken: limit === null ? t('limits.spoken.unlimited', said) : t('limits.spoken.limited', said),
    };
  }
  function moneyHeadline() {
    if (centsLeft !== null) return t('limits.moneyLeft', { amount: money(centsLeft) });
    return mostCents === null ? t('limits.noLimitOn.money') : t('limits.upTo', { amount: money(mostCents) });
  }
  const measures = [
    measure(
      'money',
      money,
      { limit: usage.limitCents, used: usage.usedCents, pending: usage.pendingCents, left: centsLeft },
      moneyHeadline(),
    ),
    measure(
      'quantity',
      acts,
      { limit: usage.limitQty, used: usage.usedQty, pending: usage.pendingQty, left: actsLeft },
      actsLeft === null ? t('limits.noLimitOn.quantity') : t('limits.actsLeft', { count: actsLeft }),
    ),
  ];

  const isHeldBackByActs = centsLeft !== null && mostCents < centsLeft;
  const period = periodYears > 1 && { count: periodYears, from: year - periodYears + 1, to: year };
  const again = status === 'used_up' && moreAvailableIn && t('limits.againIn', { year: moreAvailableIn });
  const remarks = [
    usage.pendingQty > 0 && t('limits.pendingAmount', { amount: money(usage.pendingCents) }),
    isHeldBackByActs && t('limits.atMost', { amount: money(mostCents) }),
    again || (period && t('limits.period', period)),
  ].filter(Boolean);

  function reason() {
    if (status === 'not_covered') return 'not_covered';
    if (usage.remainingCents === 0) return 'money_used_up';
    if (usage.remainingQty === 0) return 'quantity_used_up';
    if (isClosed) return 'care_types_used_up';
    if (mostCents !== centsLeft) return 'at_most';
    if (actsLeft !== usage.remainingQty) return 'own_limits';
    const hasTwoLimits = usage.limitQty !== null && usage.limitCents !== null;
    return hasTwoLimits && !isPast && `${firstToRunOut(usage) ?? 'neither'}_first`;
  }
  const isHeldBackByLaterCare =
    usage.remainingCents !== remaining(usage.limitCents, usage.usedCents) ||
    usage.remainingQty !== remaining(usage.limitQty, usage.usedQty);
  const outlook = [
    period && t('limits.outlook.period', period),
    isHeldBackByLaterCare && t('limits.outlook.laterCare', { year }),
    reason() && t(`limits.outlook.${reason()}`, { year, amount: money(mostCents ?? 0) }),
    again && `${again}.`,
    period && !isClosed && moreAvailableIn && t('limits.outlook.moreIn', { year: moreAvailableIn }),
  ].filter(Boolean);

  // What is not covered has nothing to count, unless requests were made in it all the same.
  const hasFigures = status !== 'not_covered' || usage.usedQty + usage.pendingQty > 0;
  const shown = hasFigures ? measures : [];
  const badge = !['available', 'no_limit'].includes(status) && t(`limits.status.${status}`);
  const clauses = [badge, ...shown.map(({ spoken }) => spoken), ...remarks].filter(Boolean);
  return { measures: shown, badge, remarks, outlook, sentence: `${name}: ${clauses.join('; ')}.` };
}
