import { foldText, isDate, makeDate } from '@beneficiary/rules';
import { Fault } from '../faults.js';

const MONTHS_BY_LANGUAGE = [
  'january february march april may june july august september october november december'.split(' '),
  'janeiro fevereiro marco abril maio junho julho agosto setembro outubro novembro dezembro'.split(' '),
];
const TIME =
  /[T ](\d{1,2}):([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)? ?([ap]m)? ?(Z|UTC|[+-](?:0\d|1[0-4])(?::?[0-5]\d)?)?$/i;

const monthNamed = (word) =>
  word.length < 3
    ? 0
    : Math.max(...MONTHS_BY_LANGUAGE.map((names) => names.findIndex((name) => name.startsWith(word)))) + 1;

/** `[year, month, day]` as typed, where figures alone are taken as day first. */
function orderParts(parts) {
  const [first, second, third] = parts;
  if (/^\d{4}$/.test(first)) return parts;
  return monthNamed(first) ? [third, first, second] : [third, second, first];
}

/** As 2027-03-14; or as 14/3/2027 or 3/14/2027 if it ends in its year, since only the whole file tells the order. */
function calendarDay(text) {
  if (isDate(text)) return text;
  if (/^\d{5}([.,]\d+)?$/.test(text)) return new Fault('date_serial');
  const parts = foldText(text)
    .replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1-$2-$3')
    .split(/ de |[-/., ]+/)
    .filter(Boolean);
  if (parts.length !== 3) return new Fault('date_invalid');

  const [year, month, day] = orderParts(parts);
  if (/^\d\d$/.test(year)) return new Fault('date_ambiguous');
  const found = makeDate(year, monthNamed(month) || month, day);
  if (!/^\d\d? \d\d? \d{4}$/.test(parts.join(' '))) return isDate(found) ? found : new Fault('date_invalid');
  return isDate(found) || isDate(makeDate(year, day, month))
    ? parts.map(Number).join('/')
    : new Fault('date_invalid');
}

/** A time of day after the date, as spreadsheets add, is dropped. With a zone it could be another day here. */
export function date(cell) {
  const time = TIME.exec(cell);
  if (!time) return calendarDay(cell);
  const [, hour, minute, , , zone] = time;
  if (zone && Number(hour) + Number(minute) > 0) return new Fault('date_has_zone');
  return calendarDay(cell.slice(0, time.index));
}

/** Text that the database reads as an instant; with no zone, in the scheme's. */
export function instant(cell) {
  const time = TIME.exec(cell);
  const day = calendarDay(cell.slice(0, time?.index));
  if (!time || day instanceof Fault) return day;

  const [, hour, minute, second = '00', half, zone = ''] = time;
  if (Number(hour) > (half ? 12 : 23)) return new Fault('date_invalid');
  return `${day} ${hour}:${minute}:${second} ${half ?? ''} ${zone}`.replace(/ +/g, ' ').trim();
}
