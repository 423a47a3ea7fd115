import sharp from 'sharp';
import { scanCodes } from '../backend/src/modules/invoices/qrCodes.js';
import { sampleRows } from '../backend/src/testing/imports.js';
import { button, cutOffBackend, NO_CONNECTION, picture, shown, signIn } from './support/app.js';
import { inLooks } from './support/looks.js';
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
  await expect(shown(page, /^(Offline|Sem ligação)$/)).toBeVisible();
}

test.beforeEach(({ expectedErrors }) => void expectedErrors.push(NO_CONNECTION));

test('acceptance 9: a card saved yesterday opens offline, with its QR code and its stamp', async ({
  page,
  household,
}) => {
  await signIn(page, household.holder);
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

test('cards saved 31 days ago ask to go online', async ({ page, household }) => {
  await signIn(page, household.holder);
  await startAgainOffline(page, 31 * 24);
  await expect(shown(page, 'Go online and sign in')).toBeVisible();
  await expect(button(page, 'Saved cards')).toBeHidden();
});

inLooks(({ inspect, texts }) => {
  test('with 8 members on a small phone, the whole code shows first', async ({ page, scheme }) => {
    const names = [
      'Ana',
      'Bernardo',
      'Constança',
      'Diogo',
      'Eduarda',
      'Francisco',
      'Guilhermina',
      'Maria da Conceição',
    ];
    const [sample] = sampleRows('members');
    const rows = names.map((name, index) => ({
      ...sample,
      ...{
        householdNumber: 'EIGHT',
        beneficiaryNumber: `88000000${index}`,
        nationalId: `8800000${index}`,
        taxId: '',
      },
      role: index === 0 ? 'holder' : 'dependant',
      fullName: `${name} Albuquerque de Vasconcelos Ensaio`,
    }));
    await scheme.importRows('members', rows);
    if (page.viewportSize().width > 375) await page.setViewportSize({ width: 375, height: 667 });
    await signIn(page, rows[0]);
    await startAgainOffline(page, 1);
    await button(page, texts.auth.savedCards).click();

    const codeOf = ({ fullName }) => page.getByRole('img', { name: fullName });
    await expect(codeOf(rows[0])).toBeInViewport({ ratio: 1 });
    await page.getByRole('radio', { name: rows[7].fullName }).click();
    await expect(codeOf(rows[7])).toBeInViewport({ ratio: 1 });
    await expect.poll(() => codesOnScreen(page)).toHaveLength(1);
    await inspect(page, 'card-of-eight');
  });
});
