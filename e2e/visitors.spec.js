import { button, expectAccessible, heading, openTab, passMobileKey, picture, shown } from './support/app.js';
import { expect, test } from './support/test.js';

async function openBenefit(page, name) {
  await openTab(page, 'Benefits');
  await page
    .getByRole('main')
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .click();
  await expect(heading(page, name)).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await button(page, 'Continue without signing in').click();
});

test('a visitor reads the FAQ, the contacts and the news', async ({ page, scheme }) => {
  const first = async (path) => (await scheme.visitor('GET', path)).items[0];
  const [faq, contact, article] = await Promise.all(['/faq', '/contacts', '/news'].map(first));

  await openBenefit(page, 'FAQ');
  await button(page, faq.question).click();
  await expect(button(page, faq.question)).toHaveAttribute('aria-expanded', 'true');
  await picture(page, 'faq');
  await expectAccessible(page);

  await openBenefit(page, 'Contacts');
  await expect(shown(page, contact.label)).toBeVisible();
  await picture(page, 'contacts');
  await expectAccessible(page);

  await openBenefit(page, 'News');
  await expect(shown(page, article.title)).toBeVisible();
  await picture(page, 'news');
  await expectAccessible(page);
  await shown(page, article.title).click();
  await expect(shown(page, article.body)).toBeVisible();
  await picture(page, 'news-article');
  await expectAccessible(page);
});

test('a visitor uses both simulators', async ({ page }) => {
  for (const simulator of ['Free-regime simulator', 'Homes and home support']) {
    await openBenefit(page, simulator);
    await expect(page.getByRole('textbox').first()).toBeEditable();
    await button(page, 'Back').click();
  }
});

test('a visitor signs in from an estimate, and comes back to it', async ({ page, household }) => {
  await openBenefit(page, 'Free-regime simulator');
  await button(page, /^Care type/).click();
  await page.getByRole('radio').filter({ visible: true, hasText: /%/ }).first().click();
  await page.getByLabel('Price').fill('30');
  await expect(shown(page, /Sign in to count/)).toBeVisible();
  await button(page, /mobile key/).scrollIntoViewIfNeeded();
  await picture(page, 'simulator-visitor');
  await passMobileKey(page, household.holder);
  await expect(button(page, /^Member, Rita/)).toBeVisible();
  await expect(page.getByLabel('Price')).toHaveValue('30');
  await expect(shown(page, 'Estimated refund')).toBeVisible();
});

test("a household's screens ask a visitor to sign in, and then open", async ({
  page,
  household: { holder },
}) => {
  for (const benefit of ['Limits', 'Global position']) {
    await openBenefit(page, benefit);
    await expect(shown(page, 'Sign in to see this')).toBeVisible();
  }
  for (const tab of ['Home', 'Refunds', 'Profile']) {
    await openTab(page, tab);
    await expect(heading(page, tab)).toBeVisible();
    await expect(shown(page, 'Sign in to see this')).toBeVisible();
  }
  await picture(page, 'profile-visitor');
  await passMobileKey(page, holder);
  await expect(button(page, `Edit details: ${holder.fullName}`)).toBeVisible();
});

test('nothing that scrolls shows in the gap under the tab bar', async ({ page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await openBenefit(page, 'FAQ');
  await expect(page.getByLabel('Search the questions')).toBeVisible();
  const gap = () => page.screenshot({ clip: { x: 0, y: 657, width: 375, height: 10 } });
  const before = await gap();
  for (const top of [25, 50, 75]) {
    const scroller = page.locator('[tabindex="0"]').filter({ has: heading(page, 'FAQ') });
    expect(
      await scroller.evaluate((view, top) => Object.assign(view, { scrollTop: top }).scrollTop, top),
    ).toBe(top);
    expect((await gap()).equals(before)).toBe(true);
  }
  await picture(page, 'tab-bar-gap');
});
