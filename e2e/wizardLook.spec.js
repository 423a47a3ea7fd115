// Every step and state of the wizard passes axe and fits the screen, in both themes and languages.
import { addDays, earliestCareDate } from '@beneficiary/rules';
import { makeInvoicePhoto } from '../backend/src/testing/invoices.js';
import { button, chooseFiles, heading, NO_CONNECTION, shown, signIn } from './support/app.js';
import { inLooks } from './support/looks.js';
import { expect, test } from './support/test.js';
import { asFile, field, invoiceFor, next, pick, plainInvoice } from './support/wizard.js';

inLooks(({ inspect, texts }) => {
  test('a pile, its lines and a required prescription are accessible', async ({
    page,
    household,
    scheme,
  }) => {
    test.slow();
    const { lines, evidence, unsorted, start } = texts.wizard;
    const ofLine = (label, number) =>
      lines.numbered.replace('{{label}}', label).replace('{{number}}', number);
    async function check(name, sign) {
      await sign.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await inspect(page, `pile-${name}`);
    }
    async function chooseCare(label, code) {
      await page.getByRole('button', { name: `${label}, ` }).click();
      await field(page, texts.common.search).fill(code);
      await page.getByRole('radio', { name: code }).first().click();
    }
    const longNumber = `FT ${'2027000001'.repeat(6).slice(0, 57)}`;
    const files = [
      await invoiceFor(household.dependant, scheme.today, { invoiceNumber: longNumber, totalCents: 39_500 }),
      await invoiceFor(household.holder, scheme.today),
      { ...(await plainInvoice()), name: 'receita.pdf' },
    ];

    await signIn(page, household.holder);
    await button(page, texts.screens.RefundWizard).click();
    await expect(button(page, start.camera)).toBeInViewport({ ratio: 1 });
    await chooseFiles(page, button(page, start.files), files);
    await check('01-no-code', heading(page, unsorted.title));
    await check('02-places', button(page, new RegExp(longNumber)));
    await button(page, new RegExp(longNumber)).click();
    await chooseCare(texts.common.careType, 'PHY');
    await check('03-care', shown(page, /^(Invoice|Fatura) 1 /));

    await field(page, texts.tariff.quantity.label).fill('10');
    await button(page, lines.add).click();
    await chooseCare(ofLine(texts.common.careType, 2), 'CON-SP');
    await field(page, ofLine(lines.amount, 1)).fill('350');
    await check('04-lines', field(page, ofLine(lines.amount, 1)));
    await field(page, ofLine(lines.amount, 2)).fill('40');
    await next(page);
    await check('05-lines-disagree', button(page, /390/));
    await field(page, ofLine(lines.amount, 2)).fill('45');
    await next(page);

    await check('06-prescription', heading(page, evidence.prescription.title));
    await page.getByRole('radio', { name: evidence.without }).click();
    await check('07-without', shown(page, evidence.prescription.missing));
    await page.getByRole('radio', { name: /receita\.pdf/ }).click();
    await next(page);
    await check('08-review', shown(page, texts.estimate.title));
    await check('09-summary', button(page, texts.wizard.invoice.edit));
    await button(page, texts.wizard.submit).click();
    await check('10-next', shown(page, texts.wizard.pile.previousSent));
  });

  test('Add documents is accessible, with a refusal and while it sends', async ({ page, household }) => {
    const { id } = await household.fileRefund({ state: 'awaiting_documents' });
    const invoice = await plainInvoice();
    await signIn(page, household.holder);
    await page.goto(`/refund/${id}/documents`);
    await chooseFiles(page, button(page, texts.refunds.files.sources.files), [invoice, invoice]);
    await button(page, 'OK').scrollIntoViewIfNeeded();
    await expect(button(page, texts.refunds.answer.send)).toBeEnabled();
    await inspect(page, 'answer-01-refusal');
    await page.route('**/api/**/documents?*', () => {});
    await button(page, texts.refunds.answer.send).click();
    await button(page, texts.refunds.files.cancelSending).scrollIntoViewIfNeeded();
    await inspect(page, 'answer-02-sending');
    await button(page, texts.refunds.files.cancelSending).click();
    await expect(shown(page, texts.errors.cancelled)).toBeVisible();
    await inspect(page, 'answer-03-cancelled');
  });

  test('each step and state is accessible', async ({ page, household, scheme, expectedErrors }) => {
    test.slow();
    expectedErrors.push(/503/, NO_CONNECTION);
    const date = addDays(earliestCareDate(scheme.today), 5);
    await household.fileRefund({ careDate: date, amountClaimedCents: 4000, careTypeCode: 'DEN-SC' });
    const inputs = page.getByRole('main').getByRole('textbox');
    const chooseFile = (name, file) => chooseFiles(page, button(page, name), file);
    const START = /^(Choose files|Escolher ficheiros)$/;

    async function check(name, sign) {
      await expect(shown(page, sign).first()).toBeVisible();
      await inspect(page, `wizard-${name}`);
    }

    await signIn(page, household.holder);
    await button(page, /^(New refund|Novo reembolso)$/).click();
    await check('01-member', /1 (of|de) 5/);
    await chooseFile(START, await invoiceFor(household.dependant, date, { documentType: 'NC' }));
    await check('02-credit-note', /credit note|nota de crédito/);
    await button(page, /^Remove/).click();
    await chooseFile(
      START,
      asFile('IMG_2041.jpg', await makeInvoicePhoto({ buyerTaxId: '123456789', date })),
    );
    await check('03-unknown-buyer', /123456789/);

    await pick(page, '(Member|Membro)', household.dependant.fullName);
    await next(page);
    await check('04-care', /last time|última vez/);
    await pick(page, '(Care type|Tipo de cuidados?)', /LAB/);
    await next(page);
    await check('05-review', /5 (of|de) 5/);
    await button(page, /^(Edit documents|Editar documentos)$/).scrollIntoViewIfNeeded();
    await check('05-review-end', /PT50/);

    await button(page, /^(Edit invoice|Editar fatura)$/).click();
    await inputs.nth(0).fill('599990016');
    await inputs.nth(2).fill('1.234');
    await next(page);
    await expect(inputs.nth(0)).toBeFocused();
    await check('06-invoice-errors', /1234/);
    await inputs.nth(0).fill('599990015');
    await inputs.nth(2).fill('40');
    await check('07-invoice', /3 (of|de) 5/);
    await next(page);
    await button(page, /^(Edit documents|Editar documentos)$/).click();
    await chooseFile(/^(Choose a file|Escolher ficheiro)$/, asFile('receita.pdf', Buffer.from('text')));
    await check('08-documents', /receita\.pdf/);
    await button(page, 'OK').click();
    await next(page);
    await check('09-review-notes', /similar|parecido/);

    const held = [];
    await page.route('**/documents?*', (route) => held.push(route));
    await button(page, /^(Submit|Submeter)$/).click();
    await check('10-sending', /\d%/);
    await held[0].fulfill({ status: 503 });
    await check('11-unavailable', /unavailable|indisponível/);
    await page.context().setOffline(true);
    await check('12-offline', /never sent|nunca é enviado/);
  });
});
