// The app logs a missing text as an error, so these fail on one, as on any console error or axe violation.
import { readFileSync } from 'node:fs';
import { button, DEMO_FAMILY, heading, passMobileKey, shown } from './support/app.js';
import { EVERY_LOOK, inLooks } from './support/looks.js';
import { expect, test } from './support/test.js';

const registry = readFileSync(new URL('../mobile-app/navigation/screens.js', import.meta.url), 'utf8');
const PATHS = [...registry.matchAll(/path: '([^']+)'/g)].map(([, path]) => path);

const startingWith = (text) => new RegExp(`^${text}`);

test.use({ permissions: ['geolocation'], geolocation: { latitude: 40.2056, longitude: -8.4196 } });

inLooks(EVERY_LOOK, ({ inspect, texts: { auth, benefits, common, providers, screens } }) => {
  test('every screen is whole and accessible', async ({ page }) => {
    test.slow();
    const visited = [];
    const back = () => button(page, common.back).click();
    async function see(name, landmark = heading(page, screens[name])) {
      await expect(landmark.first()).toBeVisible();
      await inspect(page, name);
      visited.push(new URL(page.url()).pathname.replace(/[\da-f-]{36}/, ':id'));
    }
    async function open(name, control = button(page, startingWith(screens[name])), landmark) {
      await control.first().click();
      await see(name, landmark);
    }
    const tab = (name, landmark) => open(name, page.getByRole('tab', { name: screens[name] }), landmark);

    await page.goto('/');
    await see('SignIn', heading(page, auth.title));
    await button(page, auth.continueAsVisitor).click();
    await see('SignInPrompt', shown(page, auth.promptTitle));
    await passMobileKey(page, DEMO_FAMILY);
    await see('Home', heading(page, /Inês/));
    await open('Card', button(page, /000000101/));
    await back();
    await open('RefundWizard', undefined, button(page, startingWith(common.member)));
    await back();

    await tab('Refunds');
    await page.getByRole('radio', { name: /Awaiting|aguarda/i }).click();
    await open('RefundDetail', button(page, /Exemplo/), button(page, screens.AddDocuments));
    await open('AddDocuments');
    await back();
    await back();

    await tab('Benefits');
    await open('Limits');
    await open('LimitCategory', button(page, /^Consultations:/), heading(page, 'Consultations'));
    await back();
    await button(page, benefits.menu).click();
    const drawer = page.getByRole('navigation', { name: screens.Benefits });
    await expect(button(drawer, screens.Limits)).toBeInViewport({ ratio: 1 });
    await inspect(page, 'Drawer');
    await open('GlobalPosition', button(drawer, screens.GlobalPosition));
    await back();
    for (const name of ['RefundSimulator', 'HomeSupportSimulator', 'Faq', 'Contacts']) {
      await open(name);
      await back();
    }
    await open('News');
    await open(
      'NewsArticle',
      page.getByRole('main').getByRole('button', { name: /\d{4}/ }),
      page.getByRole('heading'),
    );
    await back();

    await tab('Providers', button(page, / k?m/));
    await open(
      'ProviderDetail',
      page.getByRole('button', { name: /\d{3}.\d{3}/ }),
      button(page, providers.call),
    );
    await back();
    await tab('Profile');
    await open('EditContact');

    expect(PATHS.filter((path) => !visited.some((seen) => seen.endsWith(`/${path}`)))).toEqual([]);
  });
});
