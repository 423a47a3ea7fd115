// "When will I be paid?": the date by which four in five requests like this one were decided, or paid.
import { dateAt, EXPECTATION_HISTORY_DAYS } from '@beneficiary/rules';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/Notice';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useToday } from '../../../shared/hooks/useToday';
import { useSchemeStore } from '../../../shared/services/schemeStore';

/** A request is called late only if the server said, after its date, that it was still waiting. */
function standingOf(by, answeredOn, today) {
  if (by < answeredOn) return 'late';
  return by < today ? 'passed' : 'ahead';
}

/** `answeredAt` is when the server gave `expected`, in milliseconds. */
export function Expectation({ expected: { outcome, by }, answeredAt }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const answeredOn = useSchemeStore(({ clockAheadMs, utcOffsetMinutes }) =>
    dateAt(answeredAt + clockAheadMs, utcOffsetMinutes),
  );
  const standing = standingOf(by, answeredOn, today);
  const sentences = [
    t(`refunds.expected.${outcome}.basis`, { days: EXPECTATION_HISTORY_DAYS }),
    answeredOn < today && t('refunds.expected.asOf', { date: format.date(answeredOn) }),
  ];
  return (
    <Notice
      tone={standing === 'late' ? 'warning' : 'info'}
      icon={CalendarClock}
      title={t(`refunds.expected.${outcome}.${standing}`, { date: format.date(by).replace(/ /g, '\u00a0') })}
      text={sentences.filter(Boolean).join(' ')}
    />
  );
}
