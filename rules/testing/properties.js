import fc from 'fast-check';
import { addDays } from '../dates.js';

/** Checks a property on the same generated values at every run. */
export const holdsFor = (...arbitrariesThenCheck) =>
  fc.assert(fc.property(...arbitrariesThenCheck), { seed: 2027, numRuns: 500 });

export const anyDate = fc.nat(20_000).map((days) => addDays('2000-01-01', days));
export const anyCents = fc.nat(1_000_000);
export const anyRate = fc.nat(10_000).map((basisPoints) => basisPoints / 10_000);
export const anyText = fc.string({ unit: 'binary' });
