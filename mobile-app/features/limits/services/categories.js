// A member's categories for one year, each with what can really still be refunded in it.
import {
  coverOfCategory,
  dayShownFor,
  foldText,
  usageOfCategory,
  withUnusedCategories,
} from '@beneficiary/rules';

const FIRST_TO_SHOW = ['nearly_used', 'used_up'];

/** `whose` is `{ beneficiaryId, year, today, tariff }`, as for the rules' `limitsInUse`. */
function describe(usage, { year, today, tariff }) {
  const careDate = dayShownFor(year, today);
  const careTypes = tariff.offeredOn(careDate).highestCapFirst(usage.category);
  return {
    usage,
    name: tariff.categoryName(usage.category),
    cover: coverOfCategory(usage, careTypes, { careDate, tariff, usage: [usage] }),
    isInUse: usage.careTypes.length + usage.usedQty + usage.pendingQty > 0,
  };
}

export const categoryOf = (category, inUse, whose) =>
  describe(usageOfCategory(category, inUse, whose), whose);

function place({ cover, isInUse }) {
  if (FIRST_TO_SHOW.includes(cover.status)) return FIRST_TO_SHOW.indexOf(cover.status);
  if (isInUse) return 2;
  return cover.status === 'not_covered' ? 4 : 3;
}

/** So that "Table 2" comes before "Table 10". */
const sortingName = (name) => foldText(name).replace(/\d+/g, (digits) => digits.padStart(9, '0'));

/** Those that need attention first, then the others in use, then the rest; each group by name. */
export const categoriesOf = (inUse, whose) =>
  withUnusedCategories(inUse, whose)
    .map((usage) => describe(usage, whose))
    .map((category) => ({ category, order: `${place(category)} ${sortingName(category.name)}` }))
    .sort((first, second) => (first.order < second.order ? -1 : 1))
    .map(({ category }) => category);
