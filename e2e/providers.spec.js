import { button, expectAccessible, heading, NO_CONNECTION, openTab, picture, shown } from './support/app.js';
import { expect, test } from './support/test.js';

const townField = (page) => page.getByLabel('Town or postcode');
const rows = (page) => page.getByRole('button', { name: /\d\.\d km$/ });

async function openProviders(page) {
  await page.goto('/');
  await button(page, 'Continue without signing in').click();
  await openTab(page, 'Providers');
}

async function enterTown(page, text) {
  await townField(page).fill(text);
  await townField(page).press('Enter');
}

test('acceptance 10: with location denied, entering a town lists nearby providers', async ({
  page,
  context,
  scheme,
}) => {
  await context.grantPermissions([]);
  await openProviders(page);
  await expect(shown(page, /may not use your location/)).toBeVisible();
  await picture(page, 'providers-denied');
  await expectAccessible(page);

  await enterTown(page, 'evora');
  const { items } = await scheme.visitor('GET', '/providers?town=Évora');
  await expect(shown(page, 'From the centre of Évora')).toBeVisible();
  await expect(rows(page).first()).toContainText(items[0].name);
  await picture(page, 'providers-list');
  await expectAccessible(page);

  await rows(page).first().click();
  await expect(heading(page, items[0].name)).toBeVisible();
  await expect(button(page, 'Call')).toBeEnabled();
  await expect(button(page, 'Directions')).toBeEnabled();
  await picture(page, 'provider-detail');
  await expectAccessible(page);
});

test('an unknown town is refused, a shared name is chosen from, and a postcode names its place', async ({
  page,
  context,
  expectedErrors,
}) => {
  expectedErrors.push(/status of 422/);
  await context.grantPermissions([]);
  await openProviders(page);
  await enterTown(page, 'Atlantis');
  await expect(shown(page, /No town or postcode matches/)).toBeVisible();

  await enterTown(page, 'lagoa');
  await expect(shown(page, /Several places match/)).toBeVisible();
  await expect(button(page, 'Lagoa Faro')).toBeVisible();
  await picture(page, 'providers-shared-name');
  await button(page, 'Lagoa Faro').click();
  await button(page, /From the centre of Lagoa, Faro/).click();
  await enterTown(page, '1050-123');
  await expect(shown(page, 'From the centre of Lisboa')).toBeVisible();
});

test('towns and providers are found as people type them', async ({ page, context }) => {
  await context.grantPermissions([]);
  await openProviders(page);
  await townField(page).fill('Gaia');
  await button(page, /^Vila Nova de Gaia/)
    .first()
    .click();
  await button(page, /From the centre of Vila Nova de Gaia/).click();
  await enterTown(page, 'Coim');
  await expect(shown(page, 'From the centre of Coimbra')).toBeVisible();

  await page.getByLabel('Search providers').fill('nowhere');
  await expect(rows(page)).toHaveCount(0);
  await page.getByLabel('Search providers').fill('clínica coimbra');
  await expect(rows(page).first()).toContainText('Clínica');
});

test.describe('with a position', () => {
  // Out at sea, where only this test's providers are.
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 36.0001234, longitude: -15.0004321 } });

  test('radius, specialty and text narrow the list, and the last one stays offline', async ({
    page,
    context,
    scheme,
    expectedErrors,
  }) => {
    expectedErrors.push(NO_CONNECTION);
    const provider = (name, specialty, lat) => ({
      id: name,
      name,
      specialty,
      lat,
      lng: -15,
      phone: '210000000',
      addressLine: 'Cais 1',
      town: 'Ilha',
      active: 'yes',
    });
    await scheme.importRows('providers', [
      provider('Clínica do Farol', 'Dentistry', 36.02),
      provider('Ótica da Maré', 'Ophthalmology', 36.06),
    ]);
    await openProviders(page);
    await expect(rows(page)).toHaveText([/Farol.*2\.2 km/, /Maré.*6\.7 km/]);

    await page.getByRole('radio', { name: '1 km', exact: true }).click();
    await expect(shown(page, 'No providers within 1 km')).toBeVisible();
    await picture(page, 'providers-none');
    await button(page, 'Search within 5 km').click();
    await expect(rows(page)).toHaveText([/Farol/]);

    await button(page, /^Specialty/).click();
    await page.getByRole('radio', { name: 'Ophthalmology' }).click();
    await button(page, 'Search within 10 km').click();
    await page.getByLabel('Search providers').fill('farol');
    await expect(shown(page, 'No matching providers within 10 km')).toBeVisible();
    await page.getByLabel('Search providers').fill('MARE');
    await expect(rows(page)).toHaveText([/Maré/]);

    await context.setOffline(true);
    await expect(shown(page, /Within 10 km of where you were · Ophthalmology/)).toBeVisible();
    await expect(rows(page)).toHaveText([/Maré/]);
    await picture(page, 'providers-offline');
    await expectAccessible(page);
  });
});
