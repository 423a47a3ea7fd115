import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useThisYear } from '../../../shared/hooks/useToday';
import { careTypesIn } from '../services/usageSummary';

/** The `remarks` under a category's figures, and the whole category as the one `sentence` that a screen reader says. */
export function useUsageWords(usage, { measures, status, closed, outlook, hasFigures }, tariff) {
  const { t } = useTranslation();
  const format = useFormat();
  const { category, year } = usage;
  const isOver = year < useThisYear();

  function remarks() {
    if (closed) return [t(`limits.outlook.${outlook}`, { year })];
    const spent = careTypesIn(usage, tariff)
      .filter((careType) => careType.status === 'used_up' || careType.status === 'not_covered')
      .map((careType) => t(`limits.careTypeIs.${careType.status}`, { name: careType.name }));
    return outlook && !isOver ? [t(`limits.outlook.${outlook}`), ...spent] : spent;
  }

  function spokenMeasure({ kind, limit, used, left }) {
    const say = (value) => (kind === 'money' ? format.money(value) : t('limits.acts', { count: value }));
    return limit === null
      ? t(`limits.spoken.unlimited.${kind}`, { used: say(used) })
      : t('limits.spoken.limited', { left: say(left), limit: say(limit), used: say(used) });
  }

  const pending = { count: usage.pendingQty, amount: format.money(usage.pendingCents) };
  const said = remarks();
  const clauses = [
    status !== 'available' && t(`limits.status.${status}`),
    ...(hasFigures ? measures.map(spokenMeasure) : []),
    pending.count > 0 && t('limits.spoken.pending', pending),
    ...said.map((remark) => remark.replace(/\.$/, '')),
  ];
  return { remarks: said, sentence: `${category}: ${clauses.filter(Boolean).join('; ')}.` };
}
