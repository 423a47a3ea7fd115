// Every state of a request, as it looks and as assistive technology finds it.
import { SENT_STATES } from '@beneficiary/rules';
import {
  button,
  expectAccessible,
  expectNoSidewaysOverflow,
  heading,
  openTab,
  picture,
  setTextScale,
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

    test('every state is accessible and fits the screen', async ({ page, household }) => {
      async function inspect(name) {
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        await picture(page, `${look}-${name}`);
        await expectNoSidewaysOverflow(page);
        await expectAccessible(page);
      }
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
          await button(page, /Add documents|Juntar|Adicionar/).click();
          await inspect('answer');
          await back();
        }
        await button(page, /invoice.pdf/).scrollIntoViewIfNeeded();
        await picture(page, `${look}-${state}-end`);
        await back();
      }

      await rows.last().click();
      await button(page, /Send again|Enviar de novo/).click();
      await expect(button(page, /Choose a file|Escolher ficheiro/)).toBeVisible();
      await page.goto('/refunds');
      await expect(rows).toHaveCount(SENT_STATES.length + 1);
      await inspect('draft-row');
      await button(page, /^(Details|Detalhes)/).click();
      await expect(heading(page, /^General/)).toBeVisible();
      await inspect('draft');
      await button(page, /Delete draft|Apagar rascunho/).click();
      await picture(page, `${look}-draft-delete`);
      await expectAccessible(page);
    });
  });
}
