// Money, rates, distances and dates in the user's language.
import { dateParts, formatEuros, formatRate } from '@beneficiary/rules';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { pt } from 'date-fns/locale/pt';
import { useTranslation } from 'react-i18next';

/** A calendar date as a local instant, at noon so that no clock change can move it to another day. */
export function atLocalNoon(date) {
  const [year, month, day] = dateParts(date);
  return new Date(year, month - 1, day, 12);
}

const formatsFor = (language, locale) => ({
  money: (cents) => formatEuros(cents, language),
  rate: (rate) => formatRate(rate, language),
  distance: (km) => `${km.toFixed(1).replace('.', language === 'pt' ? ',' : '.')} km`,
  /** Of a `YYYY-MM-DD` date. */
  date: (date) => format(atLocalNoon(date), 'd MMM yyyy', { locale }),
  /** Of an instant: an ISO string or milliseconds. */
  day: (instant) => format(new Date(instant), 'd MMM yyyy', { locale }),
  dayAndTime: (instant) => format(new Date(instant), 'd MMM yyyy, HH:mm', { locale }),
});

const FORMATS = { en: formatsFor('en', enGB), 'pt-PT': formatsFor('pt', pt) };

export const useFormat = () => FORMATS[useTranslation().i18n.language];
