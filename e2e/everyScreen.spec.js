// The app logs a missing text as an error, so these fail on one, as on any console error or axe violation.
import { posix } from 'node:path';
import { button, DEMO_FAMILY, heading, passMobileKey, shown } from './support/app.js';
import { inLooks } from './support/looks.js';
import { expect, test } from './support/test.js';

/** Runs in the page: the `linking` that the app gave React Navigation, which lists every screen. */
function linkingAbove(element) {
  let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
  while (!fiber.memoizedProps?.linking) fiber = fiber.return;
  return fiber.memoizedProps.linking.config;
}

function pathsIn(screen, parent = '/') {
  const { path = '', screens } = typeof screen === 'string' ? { path: screen } : screen;
  const own = posix.join(parent, path);
  return screens ? Object.values(screens).flatMap((child) => pathsIn(child, own)) : [own];
}

const startingWith = (text) => new RegExp(`^${text}`);

test.use({ permissions: ['geolocation'], geolocation: { latitude: 40.2056, longitude: -8.4196 } });

inLooks(({ inspect, texts: { auth, benefits, common, providers, screens } }) => {
  test('every screen fits and is accessible', async ({ page }) => {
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
    await open('LimitCategory', button(page, /^(Optical|Ótica):/), heading(page, /^(Optical|Ótica)$/));
    await back();
    await button(page, benefits.menu).click();
    const drawer = page.getByRole('navigation', { name: screens.Benefits });
    await expect(button(drawer, screens.Limits)).toBeInViewport({ ratio: 1 });
    await inspect(page, 'Drawer');
    await open('GlobalPosition', button(drawer, screens.GlobalPosition));
    await back();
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

    const paths = pathsIn(await page.getByRole('main').evaluate(linkingAbove));
    // The screens of Benefits have a second address, for when they cover the tabs.
    const screenPaths = paths.filter((path) => !path.startsWith('/over-tabs'));
    expect(new Set(visited)).toEqual(new Set(['/sign-in', ...screenPaths]));
  });
});
