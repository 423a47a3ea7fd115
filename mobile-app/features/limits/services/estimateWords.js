import { applyRate } from '@beneficiary/rules';

/** What decided an estimate, as a sentence with its numbers. */
export function explainEstimate({ decidedBy, priceCents, careType, usage, centsLeft, year }, t, format) {
  const values = {
    year,
    careType: careType.name,
    category: careType.category,
    price: format.money(priceCents),
    rate: format.rate(careType.refundRate),
  };
  const say = (key, more) => t(`limits.estimate.reasons.${key}`, { ...values, ...more });

  switch (decidedBy) {
    case 'cap':
      return say('cap', {
        byRate: format.money(applyRate(priceCents, careType.refundRate)),
        cap: format.money(careType.capPerActCents),
      });
    case 'care_type_quantity':
      return say('careTypeActs', { count: careType.annualQtyLimit });
    case 'category_quantity':
      return say('categoryActs', { count: usage.limitQty });
    case 'category_money':
      return say(centsLeft > 0 ? 'moneyLeft' : 'moneyUsedUp', {
        left: format.money(centsLeft),
        limit: format.money(usage.limitCents),
      });
    case 'not_covered':
      return say('notCovered');
    default:
      return say('rate');
  }
}
