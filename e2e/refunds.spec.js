import { readFile } from 'node:fs/promises';
import { makeInvoicePhoto, makeLockedPdf, makePlainPdf } from '../backend/src/testing/invoices.js';
import {
  button,
  chooseFiles,
  expectAccessible,
  heading,
  NO_CONNECTION,
  openTab,
  picture,
  shown,
  signIn,
} from './support/app.js';
import { PROVIDER_TAX_ID } from './support/scheme.js';
import { expect, test } from './support/test.js';

const rows = (page) => button(page, /Duarte Ensaio/);
const pdf = (name, buffer) => ({ name, mimeType: 'application/pdf', buffer: Buffer.from(buffer) });
const attach = (page, ...files) => chooseFiles(page, button(page, 'Choose a file'), files);

const settledRefund = ({ dependant }, today, index) => ({
  beneficiaryNumber: dependant.beneficiaryNumber,
  careTypeCode: 'CON-GP',
  careDate: today,
  providerTaxId: PROVIDER_TAX_ID,
  invoiceNumber: `FT ${index}`,
  amountClaimed: '30.00',
  amountRefunded: '20.00',
  paidOn: today,
});

async function openRefunds(page, { holder }) {
  await signIn(page, holder);
  await openTab(page, 'Refunds');
}

async function startAnswering(page, household) {
  const { id } = await household.fileRefund({ state: 'awaiting_documents' });
  await openRefunds(page, household);
  await rows(page).click();
  await expect(shown(page, 'Send the prescription')).toBeVisible();
  await button(page, 'Add documents').click();
  await expect(heading(page, 'Add documents')).toBeVisible();
  return () => household.call('GET', `/refunds/${id}`);
}

test('acceptance 2: a fresh household has no requests, and a New refund button', async ({
  page,
  household,
}) => {
  await signIn(page, household.holder);
  await expect(shown(page, 'No refund activity yet')).toBeVisible();
  await openTab(page, 'Refunds');
  await expect(shown(page, 'No requests')).toBeVisible();
  await expect(button(page, 'New refund')).toBeEnabled();
  await expectAccessible(page);
  await picture(page, 'refunds-empty');
});

test('acceptance 5: the Paid chip lists only the paid request', async ({ page, household }) => {
  await household.fileRefund({ state: 'paid' });
  await household.fileRefund({ state: 'rejected' });
  await openRefunds(page, household);
  await expect(rows(page)).toHaveText([/Rejected/, /Paid/]);

  await page.getByRole('radio', { name: 'Paid' }).click();
  await expect(page.getByRole('radio', { name: 'Paid' })).toBeChecked();
  await expect(rows(page)).toHaveText([/Paid/]);
});

test('acceptance 6: adding one file moves a request awaiting documents to under review', async ({
  page,
  household,
}) => {
  const onServer = await startAnswering(page, household);
  await attach(page, pdf('prescription.pdf', await makePlainPdf()));
  await expect(button(page, 'Remove prescription.pdf')).toBeVisible();
  await button(page, 'Send documents').click();

  await expect(shown(page, /^Documents sent$/)).toBeVisible();
  await expect(button(page, 'Add documents')).toBeHidden();
  expect((await onServer()).state).toBe('under_review');
  await expectAccessible(page);
  await picture(page, 'refund-documents-sent');
  await button(page, 'Back').click();
  await expect(rows(page)).toHaveText([/Under review/]);
});

test('a PDF that was sent comes back byte for byte, under its name', async ({ page, household }) => {
  const sent = pdf('receita médica.pdf', await makePlainPdf({ paddingBytes: 300_000 }));
  await startAnswering(page, household);
  await attach(page, sent);
  await expect(button(page, `Remove ${sent.name}`)).toBeVisible();
  await button(page, 'Send documents').click();
  await expect(shown(page, /^Documents sent$/)).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /^Open receita/).click(),
  ]);
  expect(download.suggestedFilename()).toBe(sent.name);
  expect(sent.buffer.equals(await readFile(await download.path()))).toBe(true);
});

test('an answer names each refused file, previews a photo and outlives a reload', async ({
  page,
  household,
  expectedErrors,
}) => {
  expectedErrors.push(/status of 422/);
  await startAnswering(page, household);
  const photo = { name: 'prescription.jpg', mimeType: 'image/jpeg', buffer: await makeInvoicePhoto() };
  await attach(
    page,
    photo,
    pdf('locked.pdf', await makeLockedPdf()),
    pdf('report.pdf', await makePlainPdf()),
  );
  await expect(shown(page, /^locked.pdf needs a password/)).toBeVisible();
  await expect(button(page, /^Remove /)).toHaveCount(2);
  await expectAccessible(page);
  await picture(page, 'answer-files');

  await page.reload();
  await button(page, /^Open prescription.jpg, Photo/).click();
  await expect(page.getByRole('dialog').getByRole('img', { name: 'prescription.jpg' })).toBeAttached();
  await expectAccessible(page);
  await picture(page, 'answer-preview');
  await button(page, 'Close').click();
  await expect(button(page, /^Remove /)).toHaveCount(2);
});

test('an answer whose reply is lost arrives once', async ({ page, household, expectedErrors }) => {
  expectedErrors.push(NO_CONNECTION);
  const onServer = await startAnswering(page, household);
  await attach(page, pdf('prescription.pdf', await makePlainPdf()));
  await expect(button(page, 'Remove prescription.pdf')).toBeVisible();
  // Chromium does not hand a form's files to a route, so the request goes out and only its reply is dropped.
  const browser = await page.context().newCDPSession(page);
  await browser.send('Fetch.enable', {
    patterns: [{ urlPattern: '*/api/*/documents*', requestStage: 'Response' }],
  });
  let dropped = 0;
  browser.on('Fetch.requestPaused', ({ requestId }) => {
    dropped += 1;
    browser.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' });
  });
  await button(page, 'Send documents').click();

  await expect(shown(page, /^Documents sent$/)).toBeVisible();
  const { documents, timeline } = await onServer();
  expect(dropped).toBe(1);
  expect(documents.map(({ fileName }) => fileName)).toEqual(['invoice.pdf', 'prescription.pdf']);
  expect(timeline.map(({ state }) => state)).toEqual([
    'submitted',
    'under_review',
    'awaiting_documents',
    'under_review',
  ]);
});

test('2,000 imported refunds page to the end with a bounded number of rows mounted', async ({
  page,
  scheme,
  household,
}) => {
  test.slow();
  const refunds = Array.from({ length: 2000 }, (_, index) => settledRefund(household, scheme.today, index));
  await scheme.importRows('settled-refunds', refunds);
  await openRefunds(page, household);

  let mostMounted = 0;
  let pagesLoaded = 0;
  page.on('response', (response) => (pagesLoaded += Number(response.url().includes('/refunds?cursor='))));
  await expect(rows(page).first()).toBeVisible();
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    mostMounted = Math.max(mostMounted, await page.locator('[aria-label*="Paid, Refund"]').count());
    expect(pagesLoaded).toBe(Math.ceil(2000 / 30) - 1);
  }).toPass({ intervals: [50], timeout: 480_000 });
  expect(mostMounted).toBeGreaterThan(0);
  expect(mostMounted).toBeLessThan(150);
});

test('an imported refund has no files, and it stays readable offline', async ({
  page,
  context,
  scheme,
  household,
  expectedErrors,
}) => {
  expectedErrors.push(NO_CONNECTION);
  await scheme.importRows('settled-refunds', [settledRefund(household, scheme.today, 0)]);
  await openRefunds(page, household);
  await rows(page).click();
  await expect(shown(page, 'This request has no files in the app.')).toBeVisible();
  await context.setOffline(true);
  await expect(shown(page, /^Last updated/)).toBeVisible();
  await expectAccessible(page);
  await picture(page, 'refund-imported-offline');
  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'Paid' }).click();
  await expect(rows(page)).toHaveText([/Paid/]);
  await picture(page, 'refunds-offline');
});
