// Every state of a request, as it looks and as assistive technology finds it.
import { SENT_STATES } from '@beneficiary/rules';
import { makePlainPdf } from '../backend/src/testing/invoices.js';
import {
  button,
  chooseFiles,
  expectAccessible,
  expectNoSidewaysOverflow,
  heading,
  NO_CONNECTION,
  openTab,
  picture,
  setTextScale,
  shown,
  signIn,
} from './support/app.js';
import { expect, test } from './support/test.js';

const LOOKS = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark', locale: 'pt-PT' },
  large: { locale: 'pt-PT', viewport: { width: 320, height: 640 } },
};

for (const [look, options] of Object.entries(LOOKS)) {
  test.describe(look, () => {
    test.use(options);

    test('every state is accessible and fits the screen', async ({ page, household, expectedErrors }) => {
      test.slow();
      async function inspect(name) {
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        await picture(page, `${look}-${name}`);
        await expectNoSidewaysOverflow(page);
        await expectAccessible(page);
      }
      expectedErrors.push(NO_CONNECTION);
      const closeWizard = () => button(page, /^(Close and keep|Fechar e guardar)/).click();
      const back = () => button(page, /^(Back|Voltar)$/).click();

      for (const state of SENT_STATES.toReversed()) {
        await household.fileRefund({ state, decision: state === 'rejected' && { resendable: true } });
      }
      if (look === 'large') await setTextScale(page, 2);
      await signIn(page, household.holder);
      await expect(button(page, /consultation, Duarte/)).toHaveCount(5);
      await inspect('movements');
      await openTab(page, /Refunds|Reembolsos/);
      const rows = button(page, /^General.*Duarte Ensaio/);
      await expect(rows).toHaveCount(SENT_STATES.length);
      await inspect('list');

      for (const [index, state] of SENT_STATES.entries()) {
        await rows.nth(index).click();
        await expect(button(page, /invoice.pdf/)).toBeVisible();
        await inspect(state);
        if (state === 'awaiting_documents') {
          await button(page, /Add documents|Juntar documentos/).click();
          await inspect('answer');
          await back();
        }
        await button(page, /invoice.pdf/).scrollIntoViewIfNeeded();
        await picture(page, `${look}-${state}-end`);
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
      await inspect('draft-row');
      await button(page, /^(Details|Detalhes)/).click();
      await expect(heading(page, /^General/)).toBeVisible();
      await inspect('draft');
      await button(page, /Delete draft|Apagar rascunho/).click();
      await picture(page, `${look}-draft-delete`);
      await expectAccessible(page);
      await button(page, /Keep draft|Manter rascunho/).click();

      // The request arrives, but neither its reply nor any answer about it does.
      await button(page, /^Continu(e|ar)$/).click();
      await button(page, /^(Next|Seguinte)$/).click();
      await page.route('**/submit', (route) => route.fetch().then(() => route.abort()));
      await page.route('**/api/refunds/*', (route) => route.abort());
      await page.route('**/api/refunds', (route) =>
        route.request().method() === 'GET' ? route.abort() : route.continue(),
      );
      await button(page, /^(Submit|Submeter)$/).click();
      await expect(shown(page, /^(Not confirmed|Por confirmar)$/)).toBeVisible();
      await closeWizard();
      await expect(rows.first()).toHaveText(/Not confirmed|Por confirmar/);
      await inspect('unconfirmed-row');
      await button(page, /^(Details|Detalhes)/).click();
      await inspect('unconfirmed');
      await page.unrouteAll();
      await expect(shown(page, /^(Request sent|Pedido enviado)$/)).toBeVisible();
      await inspect('sent');
    });
  });
}
