// Taps at random through the wizard and Add documents, with double taps, Back and reloads. Nothing may be sent
// unless the user aimed at the button that sends, and what is sent must be what that screen showed.
import { formatEuros } from '@beneficiary/rules';
import fc from 'fast-check';
import { makeInvoicePdf, makePlainPdf } from '../backend/src/testing/invoices.js';
import { button, NO_CONNECTION, signIn } from './support/app.js';
import { expect, test } from './support/test.js';
import { asFile, doubleTap, lookAtScreen, sentBy } from './support/wizard.js';

const IS_LONG = process.env.LONG_TESTS === '1';
const SEEDS = IS_LONG ? [1, 2, 3, 4] : [1];
const MOVES = IS_LONG ? 300 : 70;
const SENDS = /^(Submit|Send again|Send documents)$/;
const LEADS_ON =
  /^(Next|Submit|Send documents|Choose files|Care type, Choose|Member, Choose|It is an invoice|Send without)/;
const LEADS_AWAY = /^(Open |See that request)/;
const SENDING_CALL = /\/refunds(\/[^/]+\/(submit|documents))?$/;

function diceFor(seed) {
  const dice = fc.sample(fc.noBias(fc.nat(99_999)), { seed, numRuns: 20 * MOVES });
  const roll = (sides) => dice.pop() % sides;
  return { roll, oneOf: (items) => items[roll(items.length)] };
}

/** The names of what can be tapped now: in the open list if there is one, else on the screen. */
async function controlsOn(page) {
  const scope =
    (await page.getByRole('dialog').count()) > 0 ? page.getByRole('dialog') : page.getByRole('main');
  const all = scope.getByRole('button', { disabled: false }).or(scope.getByRole('radio'));
  const names = await all.evaluateAll((controls) =>
    controls.map((control) => control.ariaLabel ?? control.textContent),
  );
  return names
    .map((name, at) => ({ name, control: all.nth(at) }))
    .filter(({ name }) => !LEADS_AWAY.test(name));
}

function expectAsShown(refund, { text, earlierFiles }) {
  const files = refund.documents.slice(earlierFiles).map(({ fileName }) => fileName);
  expect(new Set(text.match(/file-\d+\.pdf/g))).toEqual(new Set(files));
  if (earlierFiles > 0) return;
  const lines = refund.lineItems.map(({ careTypeName, quantity }) =>
    quantity > 1 ? `${quantity} × ${careTypeName}` : careTypeName,
  );
  const paid = `${formatEuros(refund.amountClaimedCents, 'en')} paid`;
  const invoice = `Invoice ${refund.invoiceNumber}\nProvider ${refund.providerTaxId}`;
  for (const fact of ['Step 5 of 5', `\n${refund.beneficiaryName}\n`, paid, invoice, ...lines])
    expect(text).toContain(fact);
}

for (const seed of SEEDS) {
  test(`random taps send only what was reviewed (seed ${seed})`, async ({
    page,
    scheme,
    household,
    expectedErrors,
  }) => {
    test.setTimeout(MOVES * 5_000);
    expectedErrors.push(NO_CONNECTION);
    const [{ roll, oneOf }, fileDice] = [diceFor(seed), diceFor(-seed)];
    const done = { requests: 0, answers: 0, doubleTaps: 0 };
    const calls = [];
    let [filesMade, choosing] = [0, null];

    async function aFile() {
      const number = ++filesMade;
      const { taxId: buyerTaxId } = fileDice.oneOf([household.holder, household.dependant]);
      const invoice = {
        buyerTaxId,
        date: scheme.today,
        invoiceNumber: `FR 7/${number}`,
        totalCents: 3000 + number,
      };
      const bytes = await (fileDice.roll(5) === 0 ? makePlainPdf() : makeInvoicePdf(invoice));
      return asFile(`file-${number}.pdf`, Buffer.concat([bytes, Buffer.from(`%${number}`)]));
    }
    async function chooseSome(chooser) {
      const count = chooser.isMultiple() ? 1 + fileDice.roll(3) : 1;
      await chooser.setFiles(await Promise.all(Array.from({ length: count }, aFile)));
    }
    page.on('filechooser', (chooser) => (choosing = chooseSome(chooser)));
    page.on(
      'request',
      (call) =>
        call.method() === 'POST' && SENDING_CALL.test(new URL(call.url()).pathname) && calls.push(call),
    );

    /** Once the user has left both screens, they open one again: Add documents and the wizard by turns. */
    async function comeBack() {
      if (done.answers >= done.requests) return page.goto('/new-refund');
      const { id } = await household.fileRefund({ state: 'awaiting_documents' });
      return page.goto(`/refund/${id}/documents`);
    }

    async function send(control) {
      const id = page.url().match(/[\da-f-]{36}/)[0];
      const isAnswer = page.url().endsWith('/documents');
      const earlierFiles = isAnswer ? (await household.call('GET', `/refunds/${id}`)).documents.length : 0;
      const text = await page.getByRole('main').innerText();
      await (roll(2) === 0 ? doubleTap(page, control, oneOf([120, 300])) : control.click());
      await lookAtScreen();
      await expect(button(page, 'Sending…')).toHaveCount(0);
      if (calls.splice(0).length === 0) return;
      expectAsShown(await household.call('GET', `/refunds/${id}`), { text, earlierFiles });
      done[isAnswer ? 'answers' : 'requests'] += 1;
    }

    async function tap() {
      const controls = await controlsOn(page);
      const onward = controls.filter(({ name }) => LEADS_ON.test(name));
      const { name, control } = oneOf(onward.length > 0 && roll(3) > 0 ? onward : controls);
      if (SENDS.test(name)) return send(control);
      if (roll(2) === 0) return control.click();
      done.doubleTaps += 1;
      return doubleTap(page, control, oneOf([120, 300]));
    }

    async function typeInEmptyFields() {
      const typed = {
        'Provider tax number': '500000000',
        'Invoice number': `FT ${roll(99_999)}`,
        Amount: '12,50',
      };
      for (const [name, text] of Object.entries(typed)) {
        for (const input of await page.getByRole('main').getByRole('textbox', { name }).all()) {
          if (!(await input.inputValue())) await input.fill(text);
        }
      }
    }

    await household.fileRefund();
    await signIn(page, household.holder);
    await button(page, 'New refund').click();
    for (let move = 0; move < MOVES; move++) {
      await choosing;
      await lookAtScreen();
      if (!/new-refund|documents$/.test(page.url())) await comeBack();
      await expect(
        page
          .getByRole('main')
          .getByText(/^(Step \d of 5|Add documents)$/)
          .first(),
      ).toBeAttached();
      await expect(page.getByText(/^(Reading .*|Preparing the files)…$/)).toHaveCount(0);
      await typeInEmptyFields();
      await oneOf([() => page.reload(), () => page.goBack(), ...Array(16).fill(tap)])();
      expect(calls.map((call) => call.url())).toEqual([]);
    }

    console.info({ seed, moves: MOVES, ...done });
    expect(Math.min(...Object.values(done))).toBeGreaterThan(0);
    const fromTheApp = (await sentBy(household)).filter(({ invoiceNumber }) =>
      /^(FR 7\/|FT \d+$)/.test(invoiceNumber),
    );
    expect(fromTheApp).toHaveLength(done.requests);
  });
}
