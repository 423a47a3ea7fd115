import { isStrayTap } from './strayTaps';

let start = 0;

/** Each tap is `[control, ms, x]`. Gives the controls that were pressed. */
function pressed(...taps) {
  start += 10_000;
  return taps
    .filter(
      ([control, ms, pageX = 200]) => !isStrayTap(control, { pageX, pageY: 700, timestamp: start + ms }),
    )
    .map(([control]) => control);
}

test.each([120, 300, 480])('a second tap %i ms later does not press what has come under the finger', (ms) => {
  expect(pressed(['next', 0], ['submit', ms, 212])).toEqual(['next']);
});

test("nor does a trembling thumb's third, but a tap after a look does", () => {
  expect(pressed(['next', 0], ['submit', 300], ['submit', 600])).toEqual(['next']);
  expect(pressed(['next', 0], ['submit', 300], ['submit', 900])).toEqual(['next', 'submit']);
});

test("a stepper's repeated taps, and a quick tap elsewhere, all count", () => {
  expect(pressed(['more', 0], ['more', 100], ['more', 200], ['next', 300, 100])).toHaveLength(4);
});

test("a screen reader's presses are never ignored", () => {
  expect([isStrayTap('next', { timestamp: 1 }), isStrayTap('submit', { timestamp: 2 })]).toEqual([
    false,
    false,
  ]);
});
