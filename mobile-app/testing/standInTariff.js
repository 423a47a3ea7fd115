// The stand-in's tariff, as the backend lists it for one year.
import { dayShownFor, makeDate } from '@beneficiary/rules';
import { createHash } from 'node:crypto';
import { currentTariff, server, today } from './fixtures';

export function getTariff(year, knownEtag) {
  const tariff = currentTariff();
  const items = tariff.careTypesOn(dayShownFor(year, today()));
  const holdsOn = (date, row) => tariff.careTypeOn(row.code, date) === row;
  const reply = {
    items: [...items].sort((first, second) => first.name.localeCompare(second.name)),
    otherRows: server.careTypes
      .filter(
        (row) => !items.includes(row) && (row.from.startsWith(year) || holdsOn(makeDate(year, 1, 1), row)),
      )
      .sort((first, second) => first.from.localeCompare(second.from)),
    categoryLimits: Object.keys(server.categoryLimits)
      .sort()
      .map((category) => ({ category, year, ...tariff.limitsIn(category, year) })),
  };
  const etag = `W/"${createHash('sha256').update(JSON.stringify(reply)).digest('base64url')}"`;
  return etag === knownEtag ? null : { ...reply, etag };
}
