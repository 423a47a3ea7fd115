import { readFile } from 'node:fs/promises';
import { MAX_DOCUMENT_BYTES } from '@beneficiary/rules';
import sharp from 'sharp';
import { makeLockedPdf, makePrintRestrictedPdf } from '../backend/src/testing/invoices.js';
import { button, chooseFiles, DEMO_FAMILY, NO_CONNECTION, shown, signIn } from './support/app.js';
import { expect, test } from './support/test.js';
import * as wizard from './support/wizard.js';

const { asFile, attach, next, reachReview, submit, typeRequest } = wizard;

const canvas = (width, height, background, channels = 3) =>
  sharp({ create: { width, height, background, channels } });

async function sentFile(household) {
  const [{ id }] = (await household.call('GET', '/refunds')).items;
  const { documents } = await household.call('GET', `/refunds/${id}`);
  return sharp(Buffer.from(await household.call('GET', `/refunds/${id}/documents/${documents[0].id}`)));
}

test('a sideways photo arrives upright, at 2,000 pixels and without its location', async ({
  page,
  household,
}) => {
  // The tag turns it a quarter to the right, which brings the black left edge to the top.
  const photo = await canvas(4000, 3000, 'white')
    .composite([{ input: await canvas(400, 3000, 'black').png().toBuffer(), left: 0, top: 0 }])
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 12/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await signIn(page, household.holder);
  await reachReview(page, household.dependant, { file: asFile('photo.jpg', photo, 'image/jpeg') });
  await submit(page);

  const sent = await sentFile(household);
  const { format, width, height, exif } = await sent.metadata();
  expect([format, width, height, exif]).toEqual(['jpeg', 1500, 2000, undefined]);
  const pixels = await sent.greyscale().raw().toBuffer();
  expect([pixels[100 * width + 750] < 20, pixels[1900 * width + 750] > 235]).toEqual([true, true]);
});

for (const format of ['png', 'webp']) {
  test(`black print on a clear ${format} does not arrive all black`, async ({ page, household }) => {
    const print = { input: await canvas(200, 40, 'black').png().toBuffer(), left: 0, top: 0 };
    const scan = await canvas(600, 800, '#00000000', 4).composite([print]).toFormat(format).toBuffer();
    await signIn(page, household.holder);
    await reachReview(page, household.dependant, { file: asFile(`scan.${format}`, scan, `image/${format}`) });
    await submit(page);
    const pixels = await (
      await sentFile(household)
    )
      .flatten({ background: 'white' })
      .greyscale()
      .raw()
      .toBuffer();
    expect([pixels[10 * 600 + 10], pixels[400 * 600 + 300]].map((value) => value > 128)).toEqual([
      false,
      true,
    ]);
  });
}

test('a clear image that is over 10 MB as a PNG is made smaller, and stays clear', async ({
  page,
  household,
}) => {
  const noise = { type: 'gaussian', mean: 128, sigma: 80 };
  const create = { width: 1200, height: 4000, channels: 4, background: '#00000000', noise };
  const scan = await sharp({ create }).png().toBuffer();
  expect(scan.length).toBeGreaterThan(MAX_DOCUMENT_BYTES);
  await signIn(page, household.holder);
  await reachReview(page, household.dependant, { file: asFile('scan.png', scan, 'image/png') });
  await submit(page);
  expect(await (await sentFile(household)).metadata()).toMatchObject({ format: 'png', hasAlpha: true });
});

test('a long screenshot keeps its width', async ({ page, household }) => {
  const screenshot = await canvas(1080, 7200, 'white').png().toBuffer();
  await signIn(page, household.holder);
  await reachReview(page, household.dependant, { file: asFile('long.png', screenshot, 'image/png') });
  await submit(page);
  expect(await (await sentFile(household)).metadata()).toMatchObject({ width: 1080, height: 7200 });
});

test('PDFs with bytes before their header, a large scan and an invoice with its receipt attach and are read', async ({
  page,
}) => {
  await signIn(page, DEMO_FAMILY);
  for (const name of ['pdf-after-blank-line', 'pdf-after-text', 'colour-scan-12mp', 'invoice-and-receipt']) {
    await button(page, 'New refund').click();
    const bytes = await readFile(new URL(`../backend/src/testing/cases/${name}.pdf`, import.meta.url));
    await chooseFiles(page, button(page, 'Choose files'), asFile(`${name}.pdf`, bytes));
    await expect(shown(page, /^F\w .* · €15\.77$/)).toBeVisible();
    await button(page, 'Close and keep the draft').click();
  }
});

test('in Add documents, Send waits for all of four large photos', async ({ page, household }) => {
  const { id, documents } = await household.fileRefund({ state: 'awaiting_documents' });
  const photos = await Promise.all(
    ['red', 'green', 'blue', 'grey'].map(async (colour) =>
      asFile(`${colour}.jpg`, await canvas(4000, 3000, colour).jpeg().toBuffer(), 'image/jpeg'),
    ),
  );
  await signIn(page, household.holder);
  await page.goto(`/refund/${id}/documents`);
  await attach(page, photos);
  await expect(button(page, 'Remove red.jpg')).toBeVisible();
  await button(page, 'Send documents').click({ timeout: 90_000 });
  await expect(shown(page, 'Documents sent')).toBeVisible();
  expect((await household.call('GET', `/refunds/${id}`)).documents).toHaveLength(documents.length + 4);
});

test('a held submit is closed before the app says "not submitted", so editing makes no second request', async ({
  page,
  household,
  expectedErrors,
}) => {
  expectedErrors.push(NO_CONNECTION);
  await signIn(page, household.holder);
  await reachReview(page, household.dependant);
  const [held] = await Promise.all([
    page.waitForRequest('**/submit'),
    page.route('**/submit', (route) => route.abort(), { times: 1 }),
    button(page, 'Submit').click(),
  ]);
  await expect(shown(page, /was not submitted/)).toBeVisible();
  expect((await page.request.fetch(held)).status()).toBe(409);

  await button(page, 'Edit invoice').click();
  await wizard.field(page, 'Invoice number').fill('FT 1/119');
  await next(page);
  await submit(page);
  expect(await wizard.sentBy(household)).toMatchObject([{ invoiceNumber: 'FT 1/119' }]);
});

test('a locked PDF and a file that only claims to be one are refused; print limits are fine', async ({
  page,
  household,
  expectedErrors,
}) => {
  expectedErrors.push(/422/);
  await signIn(page, household.holder);
  await typeRequest(page, household.dependant);
  await next(page);
  await attach(page, [
    asFile('locked.pdf', await makeLockedPdf()),
    asFile('letter.pdf', Buffer.from('Dear sir')),
    asFile('no-printing.pdf', await makePrintRestrictedPdf()),
  ]);
  await expect(shown(page, 'locked.pdf needs a password to open')).toBeVisible();
  await expect(shown(page, 'letter.pdf is not a PDF, JPEG or PNG')).toBeVisible();
  await expect(button(page, /^Remove /)).toHaveAccessibleName('Remove no-printing.pdf');
  await next(page);
  await submit(page);
});

test('a lost reply reads Not confirmed, and settles by itself into one request', async ({
  page,
  household,
  expectedErrors,
}) => {
  expectedErrors.push(NO_CONNECTION);
  await signIn(page, household.holder);
  await reachReview(page, household.dependant);
  await page.route('**/submit', async (route) => {
    await route.fetch();
    await page.route('**/api/**', (later) => later.abort());
    await route.abort();
  });
  await button(page, 'Submit').dblclick();
  await expect(shown(page, 'Not confirmed')).toBeVisible();
  await expect(button(page, 'Send again')).toBeDisabled();

  await page.unrouteAll();
  await expect(page).toHaveURL(/\/refund\//);
  expect((await household.call('GET', '/movements')).items).toMatchObject([{ kind: 'submitted' }]);
});
