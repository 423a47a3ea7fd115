// What a user does in the app, for tests to compose.
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

export const DEMO_FAMILY = { nationalId: '90000001' };
export const NO_CONNECTION = /ERR_INTERNET_DISCONNECTED|ERR_FAILED|ERR_CONNECTION/;

const KEY_BUTTON = /mobile key|chave móvel/;

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
export const heading = (page, name) => page.getByRole('heading', { name, exact: typeof name === 'string' });
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Text that is on screen: the screens underneath keep theirs in the page. */
export const shown = (page, text) => page.getByRole('main').getByText(text).filter({ visible: true });

/** From a screen with the sign-in button, through the stand-in mobile key. */
export async function passMobileKey(page, { nationalId }) {
  await button(page, KEY_BUTTON).click();
  await page.getByLabel('National ID number').fill(nationalId);
  await button(page, 'Continue').click();
}

export async function signIn(page, holder) {
  await page.goto('/');
  await passMobileKey(page, holder);
  await expect(heading(page, /^(Hello|Olá), /)).toBeVisible();
}

/** Taps something that opens the file picker, and chooses `{ name, mimeType, buffer }` files. */
export async function chooseFiles(page, control, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles(files);
}

/** Airplane mode, but for the app's own files, which a phone has installed. It lets the page be reloaded. */
export const cutOffBackend = (page) =>
  page.route('**/api/**', (route) => route.abort('internetdisconnected'));

/** Sets the browser's text size, as 2 for 200%. It takes effect when the page loads. */
export async function setTextScale(page, scale) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 160))}`)).toEqual(
    [],
  );
}

/** Fails when text runs past the screen's sides or its own box. A carousel's cards are meant to. */
export async function expectNoSidewaysOverflow(page) {
  const overflowing = await page.locator('body').evaluate((body) => {
    const inCarousel = (element) =>
      element !== body &&
      (getComputedStyle(element).overflowX === 'auto' || inCarousel(element.parentElement));
    return [...body.querySelectorAll('[dir=auto]:not(input, [aria-hidden=true] *)')]
      .filter((text) => text.checkVisibility({ visibilityProperty: true }) && !inCarousel(text))
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return left < -1 || right > innerWidth + 1 || text.scrollWidth > text.clientWidth + 1;
      })
      .map((text) => text.textContent);
  });
  expect(overflowing).toEqual([]);
}

/** With SCREENSHOTS set to a folder, saves a picture of the screen there, to be looked at. */
export async function picture(page, name) {
  if (process.env.SCREENSHOTS) await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` });
}
