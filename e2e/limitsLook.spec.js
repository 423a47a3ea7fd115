// Limits, the simulators and the global position with the demo's family, in each theme, language and text size.
import { button, DEMO_FAMILY, signIn } from './support/app.js';
import { inLooks } from './support/looks.js';
import { expect, test } from './support/test.js';

inLooks(({ inspect }) => {
  test('limits, simulators and the global position are accessible and fit', async ({ page }) => {
    async function check(name, landmark) {
      await expect(landmark).toBeVisible();
      await inspect(page, `figures-${name}`);
    }
    const estimate = page.getByRole('group', { name: /estimated|estimado/i });
    // Tall enough for most categories to be pictured at once.
    await page.setViewportSize({ ...page.viewportSize(), height: 1900 });
    await signIn(page, DEMO_FAMILY);

    await button(page, /^Limite?s$/).click();
    await check('limits', button(page, /^(Optical: Used up|Ótica: Esgotado)/));
    await button(page, /^Consulta\w*s:/).click();
    await check('limit-category', page.getByRole('group', { name: /^Total pend/ }));
    await page.goBack();

    await page.getByRole('radio', { name: 'Maria do Céu Exemplo' }).click();
    await page.getByRole('textbox').fill('opt');
    await check('search', button(page, /^Simula/).first());
    await button(page, /^Simula/)
      .first()
      .click();
    await page.getByRole('textbox').last().fill('210');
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
