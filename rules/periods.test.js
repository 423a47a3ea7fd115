import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { leftInPeriods, tightest, usedInPeriod, yearOfMoreRoom } from './periods.js';
import { holdsFor } from './testing/properties.js';

const anyUse = fc.array(fc.nat(4), { minLength: 8, maxLength: 8 });
const anyPeriod = fc.integer({ min: 1, max: 5 });
const byYear = (amounts) => Object.fromEntries(amounts.map((used, index) => [2020 + index, used]));

test('the tightest limit decides, and none is no limit', () => {
  assert.deepEqual([tightest(null, 3, 0), tightest(null), leftInPeriods({ 2027: 5 }, [])], [0, null, null]);
});

test('a period adds up its last years, and nothing later', () => {
  holdsFor(anyUse, anyPeriod, (amounts, years) => {
    const expected = amounts.slice(6 - years, 6).reduce((total, used) => total + used);
    assert.equal(usedInPeriod(byYear(amounts), 2025, years), expected);
  });
});

test('the year of more room is the first that has more, and there is one whenever a limit is in use', () => {
  holdsFor(anyUse, anyPeriod, fc.integer({ min: 1, max: 9 }), (amounts, periodYears, limit) => {
    const used = byYear(amounts);
    const leftIn = (lastYear) => leftInPeriods(used, [{ lastYear, periodYears, limit }]);
    const year = yearOfMoreRoom(used, 2027, { limit, periodYears });
    assert.equal(year === null, leftIn(2027) === limit);
    if (year !== null) assert.ok(leftIn(year) > leftIn(2027) && leftIn(year - 1) === leftIn(2027));
  });
});
