// Limits, the simulators and the global position with the demo's family, in each theme, language and text size.
import {
  button,
  DEMO_FAMILY,
  expectAccessible,
  expectNoSidewaysOverflow,
  picture,
  setTextScale,
  signIn,
} from './support/app.js';
import { expect, test } from './support/test.js';

// Tall enough for a whole screen to be checked, and pictured, without scrolling.
const LOOKS = [
  { locale: 'en-GB', colorScheme: 'light', viewport: { width: 390, height: 1900 }, scale: 1 },
  { locale: 'pt-PT', colorScheme: 'dark', viewport: { width: 360, height: 1900 }, scale: 1 },
  { locale: 'pt-PT', colorScheme: 'light', viewport: { width: 320, height: 4200 }, scale: 2 },
];

for (const { scale, ...browser } of LOOKS) {
  const look = `${browser.locale}-${browser.colorScheme}-${scale * 100}`;

  test.describe(look, () => {
    test.use(browser);

    test('limits, simulators and the global position are accessible and fit', async ({ page }) => {
      async function check(name, landmark) {
        await expect(landmark).toBeVisible();
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        await picture(page, `${name}-${look}`);
        await expectAccessible(page);
        await expectNoSidewaysOverflow(page);
      }
      const estimate = page.getByRole('group', { name: /estimated|estimado/i });
      await setTextScale(page, scale);
      await signIn(page, DEMO_FAMILY);

      await button(page, /^Limite?s$/).click();
      await check('limits', button(page, /^Thermal spa: (Not covered|Sem cobertura)/));
      await button(page, /^Consultations:/).click();
      await check('limit-category', page.getByRole('group', { name: /^Total pend/ }));
      await page.goBack();

      await page.getByRole('radio', { name: 'Maria do Céu Exemplo' }).click();
      await button(page, /^Optical:/).click();
      await button(page, /^Simula/).click();
      await page.getByRole('textbox').fill('210');
      await check('refund-simulator', estimate);

      await page.goto('/home-support-simulator');
      for (const [index, value] of ['900', '2', '1000,01'].entries()) {
        await page.getByRole('textbox').nth(index).fill(value);
      }
      await check('home-support', estimate);

      await page.goto('/benefits/global-position');
      await check('global-position', page.getByRole('group', { name: 'João Exemplo' }));
    });
  });
}
