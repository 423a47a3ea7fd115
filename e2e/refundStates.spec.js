// Every state of a request, as it looks and as assistive technology finds it.
import { SENT_STATES } from '@beneficiary/rules';
import { makePlainPdf } from '../backend/src/testing/invoices.js';
import { button, chooseFiles, heading, NO_CONNECTION, openTab, shown, signIn } from './support/app.js';
import { inLooks } from './support/looks.js';
import { expect, test } from './support/test.js';

inLooks(({ inspect }) => {
  test('every state is accessible and fits the screen', async ({ page, household, expectedErrors }) => {
    test.slow();
    expectedErrors.push(NO_CONNECTION);
    const closeWizard = () => button(page, /^(Close and keep|Fechar e guardar)/).click();
    const back = () => button(page, /^(Back|Voltar)$/).click();

    for (const state of SENT_STATES.toReversed()) {
      await household.fileRefund({ state, decision: state === 'rejected' && { resendable: true } });
    }
    await signIn(page, household.holder);
    await expect(button(page, /, Duarte Ensaio, /)).toHaveCount(5);
    await inspect(page, 'refund-movements');
    await openTab(page, /Refunds|Reembolsos/);
    const rows = button(page, /^(General|Consulta).*Duarte Ensaio/);
    await expect(rows).toHaveCount(SENT_STATES.length);
    await inspect(page, 'refund-list');

    for (const [index, state] of SENT_STATES.entries()) {
      await rows.nth(index).click();
      await expect(button(page, /invoice.pdf/)).toBeVisible();
      await inspect(page, `refund-${state}`);
      if (state === 'awaiting_documents') {
        await button(page, /Add documents|Juntar documentos/).click();
        await inspect(page, 'refund-answer');
        await back();
      }
      await back();
    }

    await rows.last().click();
    await button(page, /Send again|Enviar de novo/).click();
    const invoice = {
      name: 'fatura.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.from(await makePlainPdf()),
    };
    await chooseFiles(page, button(page, /Choose a file|Escolher ficheiro/), invoice);
    await expect(button(page, /^Remover? fatura/)).toBeVisible();
    await closeWizard();
    await back();
    await expect(rows).toHaveCount(SENT_STATES.length + 1);
    await inspect(page, 'refund-draft-row');
    await button(page, /^(Details|Detalhes)/).click();
    await expect(heading(page, /^(General|Consulta)/)).toBeVisible();
    await inspect(page, 'refund-draft');
    await button(page, /Delete draft|Apagar rascunho/).click();
    await inspect(page, 'refund-draft-delete');
    await button(page, /Keep draft|Manter rascunho/).click();

    // The request arrives, but neither its reply nor any answer about it does.
    await button(page, /^Continu(e|ar)$/).click();
    await button(page, /^(Next|Seguinte)$/).click();
    await page.route('**/submit', (route) => route.fetch().then(() => route.abort()));
    await page.route('**/api/refunds/*', (route) => route.abort());
    await page.route('**/attempts/*/close', (route) => route.abort());
    await page.route('**/api/refunds', (route) =>
      route.request().method() === 'GET' ? route.abort() : route.continue(),
    );
    await button(page, /^(Submit|Submeter)$/).click();
    await expect(shown(page, /^(Not confirmed|Por confirmar)$/)).toBeVisible();
    await closeWizard();
    await expect(rows.first()).toHaveText(/Not confirmed|Por confirmar/);
    await inspect(page, 'refund-unconfirmed-row');
    await openTab(page, /Home|Início/);
    await expect(button(page, /^(Sending not confirmed|Envio por confirmar)/)).toBeAttached();
    await inspect(page, 'refund-unconfirmed-home');
    await openTab(page, /Refunds|Reembolsos/);
    await button(page, /^(Details|Detalhes)/).click();
    await inspect(page, 'refund-unconfirmed');
    await page.unrouteAll();
    await expect(shown(page, /^(Request sent|Pedido enviado)$/)).toBeVisible();
    await inspect(page, 'refund-sent');
  });
});
