import { limitsInUse } from '../limitUsage.js';
import { FROM_THE_START, createTariff } from '../tariff.js';

export const TODAY = '2027-03-15';

export const careType = (code, fields) => ({
  ...{ code, name: code, category: 'Any', refundRate: 0.8, capPerActCents: 2000, annualQtyLimit: null },
  ...{ from: FROM_THE_START, periodYears: 1, requires: [], active: true },
  ...fields,
});

export const categoryLimit = (category, fields) => ({
  ...{ category, year: 2020, limitQty: null, limitCents: null, periodYears: 1 },
  ...fields,
});

export const tariffOf = (careTypes, categoryLimits = []) => createTariff({ careTypes, categoryLimits });

/** The tariff of the documented sample files. */
export const SAMPLE_TARIFF = tariffOf(
  [
    careType('CON-SP', { category: 'Consultations', capPerActCents: 2500 }),
    careType('PHY', { category: 'Therapies', refundRate: 0.7, capPerActCents: 1200, annualQtyLimit: 60 }),
    careType('DEN-SC', { category: 'Dental', annualQtyLimit: 2 }),
    careType('DEN-FI', { category: 'Dental', capPerActCents: 2250 }),
    careType('OPT', { category: 'Optical', capPerActCents: 18_000 }),
    careType('LAB', { category: 'Diagnostics', refundRate: 0.75, capPerActCents: 4000 }),
  ],
  [
    categoryLimit('Consultations', { limitQty: 24 }),
    categoryLimit('Therapies', { limitQty: 60, limitCents: 60_000 }),
    categoryLimit('Dental', { limitQty: 12, limitCents: 30_000 }),
    categoryLimit('Optical', { limitCents: 18_000 }),
  ],
);

export const line = (careTypeCode, claimedCents, quantity = 1) => ({ careTypeCode, quantity, claimedCents });

/** A line of a member's history, paid unless `fields` say otherwise. */
export const care = (careTypeCode, refundedCents, fields) => ({
  ...line(careTypeCode, refundedCents),
  ...{ state: 'paid', careDate: TODAY, refundedQuantity: 1, refundedCents },
  ...fields,
});

export const usageOf = (history, tariff, year = 2027) =>
  limitsInUse(history, { beneficiaryId: 'ines', year, today: TODAY, tariff });
