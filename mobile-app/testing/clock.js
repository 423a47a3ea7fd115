// Screen tests never see the machine's date, so midnight and New Year cannot break them. The clock still runs.
const machineNow = Date.now;
let offsetMs;

/** Moves the clock, for the rest of the test file, to `instant` in milliseconds. */
export const setClock = (instant) => (offsetMs = instant - machineNow());

setClock(globalThis.TESTS_START_AT);
Date.now = () => machineNow() + offsetMs;
globalThis.Date = new Proxy(Date, {
  construct: (RealDate, args) => new RealDate(...(args.length > 0 ? args : [RealDate.now()])),
});
