// The app ignores a tap that follows another at the same spot within half a second, when it lands on a different
// control. A script is that quick where no user is, so its clicks wait as one who had looked first would.
import { setTimeout as sleep } from 'node:timers/promises';

export const LOOKING_MS = 520;
const NEARBY_POINTS = 40;

const patched = new WeakSet();
const lastTaps = new WeakMap();

async function centreOf(locator, options) {
  const box = await locator.boundingBox({ timeout: options?.timeout });
  return box && { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** From now on, `locator.click()` never makes half of a double tap. `page.mouse` still can. */
export function tapDeliberately(page) {
  const locators = Object.getPrototypeOf(page.locator('body'));
  if (patched.has(locators)) return;
  patched.add(locators);
  const { click } = locators;
  locators.click = async function (options) {
    await click.call(this, { ...options, trial: true });
    const [last, spot] = [lastTaps.get(this.page()), await centreOf(this, options)];
    const isNearby = last && spot && Math.hypot(spot.x - last.x, spot.y - last.y) < NEARBY_POINTS;
    if (isNearby) await sleep(Math.max(0, last.at + LOOKING_MS - Date.now()));
    await click.call(this, options);
    lastTaps.set(this.page(), { ...spot, at: Date.now() });
  };
}
