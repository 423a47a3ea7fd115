import { parseAmount, yearOf } from '@beneficiary/rules';
import {
  button,
  DEMO_FAMILY,
  heading,
  NO_CONNECTION,
  openTab,
  picture,
  shown,
  signIn,
} from './support/app.js';
import { PROVIDER_TAX_ID } from './support/scheme.js';
import { expect, test } from './support/test.js';
import * as wizard from './support/wizard.js';

const group = (page, name) => page.getByRole('group', { name });
const choose = (page, name) => page.getByRole('radio', { name }).click();
const back = (page) => button(page, 'Back').click();

test('a request goes from pending to used, and after the last act both estimates are 0.00', async ({
  page,
  scheme,
  household,
}) => {
  const ownLimitReached =
    /Estimated refund€0\.00Out of pocket€45\.00.*Dental scaling is refunded 2 times a year/;

  async function reviewScaling(invoiceNumber) {
    await button(page, 'New refund: Dental scaling').click();
    await wizard.next(page);
    await choose(page, 'Today');
    await wizard.next(page);
    await wizard.field(page, 'Provider tax number').fill(PROVIDER_TAX_ID);
    await wizard.field(page, 'Invoice number').fill(invoiceNumber);
    await wizard.field(page, 'Amount paid').fill('45');
    await wizard.next(page);
    await wizard.attach(page, await wizard.plainInvoice());
    await expect(button(page, /^Remove /)).toBeVisible();
    await wizard.next(page);
    await wizard.expectStep(page, 'Review');
  }
  async function reopenDental() {
    await back(page);
    await button(page, /^Dental:/).click();
  }

  await signIn(page, household.holder);
  await button(page, 'Limits').click();
  await choose(page, household.dependant.fullName);
  await button(page, /^Dental: €300.00 left/).click();
  await reviewScaling('FT 1');
  await expect(group(page, 'Estimated refund')).toContainText('€20.00');
  await wizard.submit(page);
  await back(page);
  await expect(group(page, /^Dental: €300.00 left.* 1 request pending, for €45.00/)).toBeVisible();
  await expect(group(page, 'Total pending, €45.00 claimed, 1 act')).toBeVisible();

  const { items } = await household.call('GET', '/refunds');
  await scheme.advance(items[0].id, 'approved');
  await reopenDental();
  await expect(group(page, /^Dental: €280.00 left of €300.00, €20.00 used; 11 acts left/)).toBeVisible();
  await expect(shown(page, 'No request is waiting')).toBeVisible();
  await button(page, /Approved, €20.00 refunded, 1 act$/).click();
  await expect(page).toHaveURL(new RegExp(items[0].id));
  await back(page);

  await household.fileRefund({ careTypeCode: 'DEN-SC', state: 'paid' });
  await reopenDental();
  await expect(group(page, 'Total used, €40.00 refunded, 2 acts')).toBeVisible();
  await expect(shown(page, 'Used up (2 acts)')).toBeVisible();
  await picture(page, 'limit-category-own-limit');

  await button(page, 'Simulate: Dental scaling').click();
  await wizard.field(page, 'Price').fill('45');
  await expect(group(page, 'Estimated refund')).toContainText(ownLimitReached);
  await back(page);
  await reviewScaling('FT 2');
  await expect(group(page, 'Estimated refund')).toContainText(ownLimitReached);
  await picture(page, 'review-used-up');
});

test("the global position's refunds are what Limits shows as used, for each member and year", async ({
  page,
  scheme,
}) => {
  const members = ['Inês Conceição Exemplo', 'João Exemplo', 'Maria do Céu Exemplo'];
  const years = [0, 1].map((yearsAgo) => String(yearOf(scheme.today) - yearsAgo));
  const centsIn = (text, pattern) => parseAmount(text.match(pattern)?.[1] ?? '0').cents;

  async function forEachMemberAndYear(read) {
    const cents = {};
    for (const year of years) {
      await choose(page, year);
      for (const member of members) cents[`${member} ${year}`] = await read(member);
    }
    return cents;
  }

  await signIn(page, DEMO_FAMILY);
  await button(page, 'Limits').click();
  const used = await forEachMemberAndYear(async (member) => {
    await choose(page, member);
    await expect(button(page, /^Dental:/)).toBeVisible();
    const rows = await button(page, / used[;.]/).evaluateAll((all) => all.map((row) => row.ariaLabel));
    return rows.reduce((total, row) => total + centsIn(row, /(€[\d,.]+) used/), 0);
  });

  await openTab(page, 'Home');
  await button(page, 'Global position').click();
  await expect(heading(page, 'Global position')).toBeVisible();
  const refunded = await forEachMemberAndYear(async (member) =>
    centsIn(await group(page, member).textContent(), /Refunded(€[\d,.]+)/),
  );
  expect(refunded).toEqual(used);
  expect(Math.min(...Object.values(used))).toBeGreaterThan(0);
});

test('offline, Limits keeps every member and both years, with their time', async ({
  page,
  context,
  scheme,
  expectedErrors,
}) => {
  expectedErrors.push(NO_CONNECTION);
  await signIn(page, DEMO_FAMILY);
  await button(page, 'Limits').click();
  for (const yearsAgo of [1, 0]) {
    await choose(page, String(yearOf(scheme.today) - yearsAgo));
    await expect(button(page, /^Optical:/)).toBeVisible();
  }
  await picture(page, 'limits');
  await context.setOffline(true);
  await expect(shown(page, /^Last updated /)).toBeVisible();

  await choose(page, 'Maria do Céu Exemplo');
  await expect(button(page, /^Optical: Nearly used up; €12.00 left/)).toBeVisible();
  await choose(page, String(yearOf(scheme.today) - 1));
  await expect(button(page, /^Therapies: €528.00 left/)).toBeVisible();
  await picture(page, 'limits-offline');
});
