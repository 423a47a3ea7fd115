// Every step and state of the wizard passes axe and fits the screen, in both themes and languages.
import { addDays, earliestCareDate } from '@beneficiary/rules';
import { makeInvoicePhoto } from '../backend/src/testing/invoices.js';
import { button, chooseFiles, NO_CONNECTION, shown, signIn } from './support/app.js';
import { inLooks } from './support/looks.js';
import { expect, test } from './support/test.js';
import { asFile, CARE_TYPE, invoiceFor, next, pick } from './support/wizard.js';

inLooks(({ inspect }) => {
  test('each step and state is accessible', async ({ page, household, scheme, expectedErrors }) => {
    test.slow();
    expectedErrors.push(/503/, NO_CONNECTION);
    const date = addDays(earliestCareDate(scheme.today), 5);
    await household.fileRefund({ careDate: date, amountClaimedCents: 5400, careTypeCode: 'DEN-SC' });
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
    await pick(page, '(Care type|Tipo de cuidados?)', CARE_TYPE);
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
    await inputs.nth(2).fill('54');
    await check('07-invoice', /3 (of|de) 5/);
    await next(page);
    await button(page, /^(Edit documents|Editar documentos)$/).click();
    await chooseFile(/^(Choose a file|Escolher ficheiro)$/, asFile('receita.pdf', Buffer.from('text')));
    await check('08-documents', /receita\.pdf/);
    await next(page);
    await check('09-review-notes', /similar|parecido/);

    const held = [];
    await page.route('**/documents', (route) => held.push(route));
    await button(page, /^(Submit|Submeter)$/).click();
    await check('10-sending', /\d%/);
    await held[0].fulfill({ status: 503 });
    await check('11-unavailable', /unavailable|indisponível/);
    await page.context().setOffline(true);
    await check('12-offline', /never sent|nunca é enviado/);
  });
});
