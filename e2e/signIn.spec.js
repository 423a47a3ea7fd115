import {
  button,
  cutOffBackend,
  expectAccessible,
  heading,
  NO_CONNECTION,
  openTab,
  passMobileKey,
  picture,
  shown,
  signIn,
} from './support/app.js';
import { inLooks } from './support/looks.js';
import { expect, test } from './support/test.js';

const KEY_BUTTON = 'Sign in with digital mobile key';

test('acceptance 1: signing in with the mobile key shows a card for each member', async ({ page }) => {
  await page.goto('/');
  await picture(page, 'sign-in');
  await button(page, KEY_BUTTON).click();
  await expect(button(page, 'Cancel')).toBeVisible();
  await expectAccessible(page);
  await picture(page, 'mobile-key');
  await button(page, /^Inês Conceição Exemplo/).click();

  await expect(button(page, /^Card of /)).toHaveText([/Inês Conceição Exemplo/, /Exemplo/, /Exemplo/]);
  await expect(button(page, /^Card of João Exemplo, number 000000102/)).toBeAttached();
  await expect(button(page, /^Card of Maria do Céu Exemplo, number 000000103/)).toBeAttached();
  expect(page.url()).not.toContain('code=');
  await picture(page, 'home');
});

for (const [choice, message] of [
  ['Cancel', 'Sign-in was cancelled.'],
  ['Fail', 'Sign-in did not work.'],
]) {
  test(`${choice} at the mobile key shows a message, and a retry works`, async ({ page }) => {
    await page.goto('/');
    await button(page, KEY_BUTTON).click();
    await button(page, choice).click();
    await expect(shown(page, message)).toBeVisible();
    await button(page, 'Try again').click();
    await button(page, /^Tomás Amostra/).click();
    await expect(heading(page, 'Hello, Tomás')).toBeVisible();
  });
}

test('a dependant is refused, and told why', async ({ page, household, expectedErrors }) => {
  expectedErrors.push(/403/);
  await page.goto('/');
  await passMobileKey(page, household.dependant);
  await expect(shown(page, 'does not belong to a holder')).toBeVisible();
});

test('a visitor is asked to sign in, and then goes on to that place', async ({ page, household }) => {
  await page.goto('/');
  await button(page, 'Continue without signing in').click();
  await openTab(page, 'Benefits');
  await picture(page, 'benefits');
  await button(page, /^Limits/).click();
  await expect(shown(page, 'Sign in to see this')).toBeVisible();
  await passMobileKey(page, household.holder);
  await expect(page.getByRole('radio', { name: 'Duarte Ensaio' })).toBeVisible();
  await expect(heading(page, 'Limits')).toBeVisible();
});

inLooks(({ inspect, texts: { auth, common } }) => {
  test('on the smallest phone, the way in and the saved cards need no scrolling', async ({
    page,
    household,
    expectedErrors,
  }) => {
    expectedErrors.push(NO_CONNECTION);
    await page.setViewportSize({ width: 320, height: 568 });
    await page.goto('/');
    await expect(button(page, auth.signIn)).toBeInViewport({ ratio: 1 });
    await inspect(page, 'sign-in-small');

    await signIn(page, household.holder);
    await page.clock.setSystemTime(Date.now() + 3_600_000);
    await page.reload();
    await expect(button(page, auth.signIn)).toBeInViewport({ ratio: 1 });
    await inspect(page, 'sign-in-lapsed');

    await cutOffBackend(page);
    await page.reload();
    await expect(shown(page, common.offline)).toBeVisible();
    await expect(button(page, auth.savedCards)).toBeInViewport({ ratio: 1 });
    await inspect(page, 'sign-in-lapsed-offline');

    await button(page, auth.continueAsVisitor).click();
    await expect(shown(page, auth.promptTitle)).toBeAttached();
    await expect(button(page, auth.savedCards)).toBeInViewport({ ratio: 1 });
    await inspect(page, 'visitor-lapsed-offline');
  });
});
