// How a request explains its lines and its wait, and how Home says what needs the holder.
import { lineItem } from '../backend/src/testing/sendings.js';
import { button, heading, openTab, shown, signIn } from './support/app.js';
import { inLooks } from './support/looks.js';
import { expect, test } from './support/test.js';

const LONGEST_INVOICE_NUMBER = `FT${'1234567890'.repeat(6)}`.slice(0, 60);

const correct = (scheme, { id }, correction) =>
  scheme.operator('POST', `/operator/refunds/${id}/corrections`, correction);

const latestMovement = (page) => button(page, /, Duarte Ensaio, /).first();

const toTop = (locator) => locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));

inLooks(({ inspect, texts: { refunds: texts, screens } }) => {
  test('a restated and corrected approval explains each line', async ({ page, scheme, household }) => {
    const claimed = [lineItem('DEN-SC', 6000, 3), lineItem('DEN-FI', 6000), lineItem('CON-SP', 4500)];
    const refund = await household.fileRefund({
      state: 'approved',
      lineItems: claimed,
      invoiceNumber: LONGEST_INVOICE_NUMBER,
    });
    await correct(scheme, refund, {
      lineItems: [claimed[0], { ...claimed[1], refundedCents: 1500 }, lineItem('CON-GP', 4500)],
      message: 'The invoice shows a general consultation, and a discount on the filling.',
    });
    await correct(scheme, refund, { account: 'current', message: 'As you asked by telephone.' });

    await signIn(page, household.holder);
    await button(page, new RegExp(`^${texts.events.corrected}`)).click();
    await expect(shown(page, refund.reference)).toBeVisible();
    await expect(shown(page, texts.lines.changed)).toHaveCount(1);
    await expect(page.getByRole('group', { name: /2 (of|em) 3 .*60[.,]00.*32[.,]00/ })).toBeAttached();
    await inspect(page, 'decision-head');
    await toTop(heading(page, texts.detail.lineItems));
    await inspect(page, 'decision-lines');
    await toTop(heading(page, texts.timeline.title));
    await inspect(page, 'decision-timeline');
    await toTop(heading(page, texts.detail.details));
    await expect(shown(page, 'Rita Ensaio')).toBeVisible();
    await inspect(page, 'decision-details');
  });

  test('a pending request gives its date, and ways to ask about it', async ({ page, household }) => {
    await household.fileRefund({ lineItems: [lineItem('PHY', 35000, 10)] });
    await signIn(page, household.holder);
    await latestMovement(page).click();
    await expect(shown(page, texts.expected.decided.ahead.replace('{{date}}', ''))).toBeVisible();
    await inspect(page, 'expected');
    await button(page, texts.contact.open).click();
    await expect(button(page, /@/).first()).toBeVisible();
    await toTop(button(page, texts.contact.open));
    await inspect(page, 'contact');
  });

  test('Home says what needs the holder, below the cards', async ({ page, household }) => {
    for (const careTypeCode of ['LAB', 'CON-SP', 'DEN-SC'])
      await household.fileRefund({ state: 'awaiting_documents', careTypeCode });
    await signIn(page, household.holder);
    const rows = button(page, new RegExp(`^${texts.attention.documents}`));
    await expect(rows).toHaveCount(2);
    await expect(page.getByRole('tab', { name: new RegExp(`^${screens.Refunds}, 3 `) })).toBeVisible();
    await expect(button(page, /Rita Ensaio/)).toBeInViewport();
    await inspect(page, 'attention');
    await button(page, texts.attention.showAll.replace('{{total}}', 3)).click();
    await expect(rows).toHaveCount(3);
    await toTop(heading(page, texts.attention.title));
    await inspect(page, 'attention-all');
  });
});

test('a reference is copied as it is written', async ({ page, context, household }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const { reference } = await household.fileRefund();
  await signIn(page, household.holder);
  await latestMovement(page).click();
  await button(page, 'Copy').click();
  await expect(button(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(reference);
});

test('a rejected request and the one sent in its place lead to each other', async ({ page, household }) => {
  const rejected = await household.fileRefund({ state: 'rejected', decision: { resendable: true } });
  const resent = await household.fileRefund({ state: 'paid', replacesId: rejected.id });
  await signIn(page, household.holder);
  await openTab(page, 'Refunds');
  await button(page, /Rejected, Sent again$/).click();
  await expect(shown(page, 'Not legible')).toBeVisible();
  await expect(button(page, 'Send again')).toBeHidden();
  await button(page, `Sent again as a new request, ${resent.reference}, Paid`).click();
  await expect(button(page, `Replaces a rejected request, ${rejected.reference}, Rejected`)).toBeVisible();
});

test('opening the app again takes one round of calls, and under 20 kB', async ({ page, household }) => {
  for (let count = 0; count < 31; count += 1) await household.fileRefund();
  await household.fileRefund({ state: 'awaiting_documents' });
  await signIn(page, household.holder);
  await expect(button(page, /^Documents needed/)).toBeVisible();
  const saved = () => page.evaluate(() => JSON.stringify(localStorage));
  for (const sign of ['knownRefunds', 'etag']) await expect.poll(saved).toContain(sign);
  // Replies count as fresh for five seconds.
  await page.waitForTimeout(5_000);

  const calls = [];
  page.on('requestfinished', (request) => request.url().includes('/api/') && calls.push(request));
  await page.reload();
  const paths = () =>
    calls.map((call) => new URL(call.url()).pathname).filter((path) => path !== '/api/health');
  await expect.poll(() => paths().length).toBeGreaterThanOrEqual(5);
  await page.waitForLoadState('networkidle');
  expect(paths().sort()).toEqual(
    ['care-types', 'household', 'limits', 'movements', 'refunds'].map((name) => `/api/${name}`),
  );
  const sizes = await Promise.all(calls.map((call) => call.sizes()));
  const bytes = sizes.flatMap(Object.values).reduce((sum, size) => sum + Math.max(size, 0), 0);
  expect(bytes).toBeLessThan(20_000);
});
