import sharp from 'sharp';
import { scanCodes } from '../backend/src/modules/invoices/qrCodes.js';
import { button, cutOffBackend, NO_CONNECTION, picture, shown, signIn } from './support/app.js';
import { expect, test } from './support/test.js';

const HOUR = 3_600_000;

async function codesOnScreen(page) {
  const { data, info } = await sharp(await page.screenshot())
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return scanCodes({ data, ...info });
}

async function startAgainOffline(page, hoursLater) {
  await cutOffBackend(page);
  await page.clock.setSystemTime(Date.now() + hoursLater * HOUR);
  await page.reload();
  await expect(shown(page, 'Offline')).toBeVisible();
}

test.beforeEach(async ({ page, household, expectedErrors }) => {
  expectedErrors.push(NO_CONNECTION);
  await signIn(page, household.holder);
});

test('acceptance 9: a card saved yesterday opens offline, with its QR code and its stamp', async ({
  page,
  household,
}) => {
  await startAgainOffline(page, 25);
  await picture(page, 'sign-in-offline');
  await button(page, 'Saved cards').click();
  await page.getByRole('radio', { name: 'Duarte Ensaio' }).click();

  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await expect(shown(page, /^Last updated \d+ \w+ \d{4}, \d\d:\d\d$/)).toBeVisible();
    await expect.poll(() => codesOnScreen(page)).toEqual([household.dependant.cardQrPayload]);
    await picture(page, `card-${colorScheme}`);
  }
  expect(household.dependant.cardQrPayload).not.toContain(household.dependant.beneficiaryNumber);
});

test('cards saved 31 days ago ask to go online', async ({ page }) => {
  await startAgainOffline(page, 31 * 24);
  await expect(shown(page, 'Go online and sign in')).toBeVisible();
  await expect(button(page, 'Saved cards')).toBeHidden();
});
