// The rules' tariff, with what the screens look up in it. Each part is built once per reply, when first asked for.
import { careTypeTexts, createSearch, tariffFromReply } from '@beneficiary/rules';

function remembered(build, memory = new Map()) {
  return (key) => {
    if (!memory.has(key)) memory.set(key, build(key));
    return memory.get(key);
  };
}

function byCategory(careTypes) {
  const groups = new Map();
  for (const careType of careTypes) {
    if (!groups.has(careType.category)) groups.set(careType.category, []);
    groups.get(careType.category).push(careType);
  }
  return groups;
}

function listDay(tariff, rows, date) {
  // In the reply's order, which is by name.
  const careTypes = rows.filter((row) => row.active && tariff.careTypeOn(row.code, date) === row);
  const groups = byCategory(careTypes);
  const inCategory = (category) => groups.get(category) ?? [];
  return {
    careTypes,
    inCategory,
    highestCapFirst: remembered((category) =>
      [...inCategory(category)].sort((first, second) => second.capPerActCents - first.capPerActCents),
    ),
    search: createSearch(careTypes, careTypeTexts),
  };
}

function index(reply) {
  const tariff = tariffFromReply(reply);
  const rows = [...reply.items, ...reply.otherRows];
  const categoryNames = new Map(rows.map(({ category, categoryName }) => [category, categoryName]));
  return {
    ...tariff,
    categoryName: (category) => categoryNames.get(category) ?? category,
    /** What can be claimed for care on a date: `{ careTypes, inCategory, highestCapFirst, search }`. */
    offeredOn: remembered((date) => listDay(tariff, rows, date)),
  };
}

export const indexedTariff = remembered(index, new WeakMap());
