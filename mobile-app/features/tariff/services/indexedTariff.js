// The rules' tariff, with what the screens look up in it. Each part is built once per reply, when first asked for.
import { careTypeTexts, createSearch, tariffFromReply } from '@beneficiary/rules';

function remembered(build, memory = new Map()) {
  return (key) => {
    if (!memory.has(key)) memory.set(key, build(key));
    return memory.get(key);
  };
}

const listDay = (tariff, date) => ({
  highestCapFirst: remembered((category) =>
    [...tariff.careTypesIn(category, date)].sort(
      (first, second) => second.capPerActCents - first.capPerActCents,
    ),
  ),
  search: createSearch(tariff.careTypesOn(date), careTypeTexts),
});

function index(reply) {
  // Its lists keep the reply's order, which is by name.
  const tariff = tariffFromReply(reply);
  const categoryNames = new Map();
  for (const row of [...reply.items, ...reply.otherRows]) categoryNames.set(row.category, row.categoryName);
  return {
    ...tariff,
    categoryName: (category) => categoryNames.get(category) ?? category,
    /** What can be claimed for care on a date: `{ highestCapFirst, search }`. */
    offeredOn: remembered((date) => listDay(tariff, date)),
  };
}

export const indexedTariff = remembered(index, new WeakMap());
