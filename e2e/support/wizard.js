// The refund wizard, as a user goes through it.
import { expect } from '@playwright/test';
import { makeInvoicePdf, makePlainPdf } from '../../backend/src/testing/invoices.js';
import { button, chooseFiles, heading } from './app.js';
import { PROVIDER_TAX_ID } from './scheme.js';

export const CARE_TYPE = 'General practice consultation';

export const asFile = (name, buffer, mimeType = 'application/pdf') => ({ name, mimeType, buffer });
export const plainInvoice = async () => asFile('invoice.pdf', await makePlainPdf());

/** An invoice whose QR code is made out to that member. */
export const invoiceFor = async ({ taxId }, date, fields) =>
  asFile('invoice.pdf', await makeInvoicePdf({ buyerTaxId: taxId, date, ...fields }));

export const next = (page) => button(page, /^(Next|Seguinte)$/).click();
export const field = (page, name) => page.getByRole('textbox', { name });
export const expectStep = (page, title) => expect(heading(page, title)).toBeVisible();

export async function pick(page, picker, option) {
  await button(page, new RegExp(`^${picker}, `)).click();
  await page.getByRole('radio', { name: option }).click();
}

export async function startFromInvoice(page, file) {
  await button(page, /^(New refund|Novo reembolso)$/).click();
  await chooseFiles(page, button(page, /^(Choose its file|Escolher o ficheiro)$/), file);
}

/** From Home to the end of step 3, with only the keys for moving between its fields. */
export async function typeRequest(page, member, { invoiceNumber = 'FT 1/118', amount = '30,00' } = {}) {
  await button(page, 'New refund').click();
  await pick(page, 'Member', member.fullName);
  await next(page);
  await pick(page, 'Care type', CARE_TYPE);
  await page.getByRole('radio', { name: 'Today' }).click();
  await next(page);
  await expect(field(page, 'Provider tax number')).toBeFocused();
  await page.keyboard.type(`${PROVIDER_TAX_ID}${invoiceNumber}\n${amount}`);
}

export const attach = (page, files) => chooseFiles(page, button(page, 'Choose a file'), files);

/** From Home to Review, by typing. */
export async function reachReview(page, member, { file, ...typed } = {}) {
  await typeRequest(page, member, typed);
  await next(page);
  await attach(page, file ?? (await plainInvoice()));
  await expect(button(page, /^Remove /)).toBeVisible();
  await next(page);
  await expectStep(page, 'Review');
}

export async function submit(page) {
  await button(page, 'Submit').click();
  await expect(page).toHaveURL(/\/refund\/[\da-f-]{36}$/);
}
