// When this year's limits start again, and until when last year's can still be used.
import { lastYearOpenUntil, makeDate, yearOf } from '@beneficiary/rules';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/Notice';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useToday } from '../../../shared/hooks/useToday';

export function YearNote({ year }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const lastDay = lastYearOpenUntil(today);

  function words() {
    if (year < yearOf(today)) {
      return lastDay
        ? t('limits.year.open', { year, date: format.date(lastDay) })
        : t('limits.year.closed', { year });
    }
    const renewal = t('limits.year.renews', { date: format.date(makeDate(year + 1, 1, 1)) });
    return lastDay ? `${renewal} ${t('limits.year.lastIsOpen', { year: year - 1 })}` : renewal;
  }
  return <Notice tone="primary" icon={CalendarClock} text={words()} />;
}
