import {
  button,
  expectAccessible,
  heading,
  openTab,
  passMobileKey,
  picture,
  shown,
  signIn,
} from './support/app.js';
import { inLooks } from './support/looks.js';
import { expect, test } from './support/test.js';

const DARK_GROUND = 'rgb(15, 7, 26)';
const LIGHT_GROUND = 'rgb(253, 251, 253)';

async function editDetails(page, { fullName }) {
  await openTab(page, 'Profile');
  await button(page, `Edit details: ${fullName}`).click();
  await expect(button(page, 'Save')).toBeVisible();
}

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

async function changesOf(scheme, member) {
  const { items } = await scheme.operator('GET', '/operator/changes');
  return items.filter(({ beneficiaryId }) => beneficiaryId === member.id);
}

test('acceptance 8: an IBAN with a wrong checksum blocks save and shows an error', async ({
  page,
  scheme,
  household: { holder },
}) => {
  await signIn(page, holder);
  await editDetails(page, holder);
  await field(page, 'IBAN').fill('pt50 0002 0123 1234 5678 9015 5');
  await button(page, 'Save').click();
  await expect(shown(page, /This IBAN is not valid/)).toBeInViewport();
  expect(await changesOf(scheme, holder)).toEqual([]);
  await picture(page, 'edit-details-error');
  await expectAccessible(page);

  await field(page, 'IBAN').fill('pt50 0002 0123 1234 5678 9015 4');
  await button(page, 'Save').click();
  await expect(shown(page, 'Pending validation')).toBeVisible();
  expect((await changesOf(scheme, holder))[0].fields).toEqual({ iban: 'PT50000201231234567890154' });
});

test('a change is pending until an operator decides, and a second one keeps the first', async ({
  page,
  scheme,
  household: { holder, dependant },
}) => {
  async function ask(name, value) {
    await editDetails(page, dependant);
    await field(page, name).fill(value);
    await button(page, 'Save').click();
    await expect(shown(page, 'Pending validation')).toBeVisible();
  }
  async function decide(verb, outcome) {
    const [{ id }] = await changesOf(scheme, dependant);
    await scheme.operator('POST', `/operator/changes/${id}/${verb}`);
    await page.reload();
    await expect(heading(page, 'Profile')).toBeVisible();
    // What the phone saved shows first, and is refreshed when the tab is next opened.
    await expect(async () => {
      await openTab(page, 'Home');
      await openTab(page, 'Profile');
      await expect(shown(page, outcome)).toBeVisible({ timeout: 1000 });
    }).toPass();
    await expect(shown(page, 'Pending validation')).toBeHidden();
    await button(page, /^OK/).click();
    await expect(shown(page, outcome)).toBeHidden();
  }
  await signIn(page, holder);
  await ask('E-mail', ' Duarte@Example.org');
  await ask('Mobile phone', '+351 912 345 678');
  await shown(page, 'Pending validation').scrollIntoViewIfNeeded();
  await picture(page, 'profile-pending');
  await expectAccessible(page);
  await decide('accept', 'Change accepted');
  await expect(shown(page, 'duarte@example.org')).toBeVisible();
  await expect(shown(page, '912 345 678')).toBeVisible();

  await ask('Town', 'Évora');
  await decide('refuse', 'Change refused');
  await expect(shown(page, /Évora/)).toBeHidden();
});

test('a change whose reply is lost shows as pending, and can be withdrawn', async ({
  page,
  scheme,
  household: { holder },
  expectedErrors,
}) => {
  expectedErrors.push(/ERR_FAILED/);
  await signIn(page, holder);
  await editDetails(page, holder);
  await page.route('**/api/contact-changes', (route) => route.fetch().then(() => route.abort()));
  await field(page, 'IBAN').fill('IBAN PT50 0002 0123 1234 5678 9015 4');
  await button(page, 'Save').click();
  await button(page, /^Withdraw change/).click();
  await button(page, 'Yes, withdraw').click();
  await expect(shown(page, 'Pending validation')).toBeHidden();
  expect(await changesOf(scheme, holder)).toEqual([]);
});

test('what was typed is there after the session has lapsed', async ({ page, household: { holder } }) => {
  await signIn(page, holder);
  await editDetails(page, holder);
  await field(page, 'Address').fill('Travessa Nova 7');
  await page.clock.setSystemTime(Date.now() + 16 * 60_000);
  await page.reload();
  await passMobileKey(page, holder);
  await expect(field(page, 'Address')).toHaveValue('Travessa Nova 7');
});

inLooks(({ inspect, texts: { profile, screens } }) => {
  test('Home and Profile tell of a refusal until it is seen', async ({ page, scheme }) => {
    const { holder, call } = await scheme.newHousehold({ holder: { idDocExpiry: '2020-01-31' } });
    const ask = (fields) => call('POST', '/contact-changes', { beneficiaryId: holder.id, ...fields });
    await ask({ iban: 'PT50000201231234567890154' });
    const [{ id }] = await changesOf(scheme, holder);
    await scheme.operator('POST', `/operator/changes/${id}/refuse`, {
      reason: 'The account is in another name.',
    });
    await ask({ mobile: '912345678' });
    async function look(at, name) {
      await at.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await inspect(page, name);
    }

    await signIn(page, holder);
    await look(shown(page, 'The account is in another name.'), 'home-refusal');
    await openTab(page, screens.Profile);
    await look(shown(page, profile.outcomes.refused), 'profile-refusal');
    await button(page, /^OK/).click();
    await expect(shown(page, profile.outcomes.refused)).toBeHidden();
    expect((await call('GET', '/household')).members[0].contact.outcomes).toEqual([]);
    await look(shown(page, profile.pending), 'profile-withdraw');

    await button(page, `${screens.EditContact}: ${holder.fullName}`).click();
    await field(page, 'IBAN').fill('');
    await button(page, profile.save).click();
    await expect(heading(page, profile.removeIbanTitle)).toBeVisible();
    await inspect(page, 'remove-iban');
  });
});

test("the browser's Back does not lose what was typed", async ({ page, household: { holder } }) => {
  await signIn(page, holder);
  await editDetails(page, holder);
  await field(page, 'Town').fill('Évora');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Town')).toHaveValue('Évora');
});

test('acceptance 11: dark mode changes every screen at once, and persists after a restart', async ({
  page,
  household: { holder },
}) => {
  const ground = page.getByRole('main');
  await signIn(page, holder);
  await openTab(page, 'Profile');
  await page.getByRole('radio', { name: 'Light' }).click();
  await expect(ground).toHaveCSS('background-color', LIGHT_GROUND);

  await page.getByRole('radio', { name: 'Dark' }).click();
  for (const tab of ['Home', 'Refunds', 'Benefits', 'Providers', 'Profile']) {
    await openTab(page, tab);
    await expect(ground).toHaveCSS('background-color', DARK_GROUND);
  }
  await page.reload();
  await expect(heading(page, 'Profile')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expect(page.locator('body')).toHaveCSS('background-color', DARK_GROUND);

  await page.getByRole('radio', { name: 'System' }).click();
  await expect(ground).toHaveCSS('background-color', LIGHT_GROUND);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(ground).toHaveCSS('background-color', DARK_GROUND);
});
