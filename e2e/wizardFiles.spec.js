import sharp from 'sharp';
import { makeLockedPdf, makePrintRestrictedPdf } from '../backend/src/testing/invoices.js';
import { button, NO_CONNECTION, shown, signIn } from './support/app.js';
import { expect, test } from './support/test.js';
import { asFile, attach, next, reachReview, submit, typeRequest } from './support/wizard.js';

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

test('a scan with a clear background does not arrive black', async ({ page, household }) => {
  const scan = await canvas(600, 800, '#00000000', 4).png().toBuffer();
  await signIn(page, household.holder);
  await reachReview(page, household.dependant, { file: asFile('scan.png', scan, 'image/png') });
  await submit(page);
  expect((await (await sentFile(household)).stats()).isOpaque).toBe(false);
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
