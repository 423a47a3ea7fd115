import { yearOf } from '@beneficiary/rules';
import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { JOAO, makeRefund, today } from '../../testing/fixtures';
import { launchApp } from '../../testing/launchApp';
import { failWith, server } from '../../testing/standIn';

const YEAR = yearOf(today());
const paid = (careTypeCode, amountRefundedCents, fields) =>
  makeRefund({ state: 'paid', careTypeCode, amountRefundedCents, ...fields });

describe('the free-regime simulator', () => {
  async function simulate(careTypeCode, price, params) {
    const user = await launchApp({
      at: 'RefundSimulator',
      params: { beneficiaryId: JOAO.id, careTypeCode, ...params },
    });
    await user.type(await screen.findByLabelText('Price'), price, { skipBlur: true });
    return user;
  }
  const estimate = () => screen.getByLabelText('Estimated refund');
  const expectFigures = (refund, rest) =>
    expect(estimate()).toHaveTextContent(`Estimated refund${refund}Out of pocket${rest}`, { exact: false });

  test('follows the price as it is typed, from the rate to the cap', async () => {
    const user = await simulate('CON-GP', '3');
    expectFigures('€2.40', '€0.60');
    expect(screen.getByText('The rate decides: 80% of €3.00.')).toBeVisible();
    await user.type(screen.getByLabelText('Price'), '0,00');
    expectFigures('€20.00', '€10.00');
    expect(screen.getByText(/80% of €30.00 is €24.00, but the most for one act is €20.00/)).toBeVisible();
    expect(screen.queryByText(/not counted|used nothing/)).toBeNull();
  });

  test("expects the money left, with the formula's figure beside it", async () => {
    server.refunds = [paid('OPT', 16800)];
    await simulate('OPT', '210');
    expectFigures('€12.00', '€198.00');
    expect(estimate()).toHaveTextContent(/only €12.00 of this category's money.*would be €168.00/);
  });

  test.each([
    [
      'DEN-SC',
      () => (server.refunds = [paid('DEN-SC', 4000, { quantity: 2 })]),
      /acts allowed for this care type are used up/,
    ],
    [
      'CON-GP',
      () => (server.refunds = [paid('CON-GP', 4000, { quantity: 24 })]),
      /acts allowed for this category are used up/,
    ],
    ['OPT', () => (server.refunds = [paid('OPT', 18000)]), /money is used up/],
    ['LAB', () => (server.categoryLimits.Diagnostics.limitQty = 0), /This care is not covered/],
  ])('gives nothing for %s past its limit, and says why', async (code, arrange, reason) => {
    arrange();
    await simulate(code, '30');
    expectFigures('€0.00', '€30.00');
    expect(screen.getByText(reason)).toBeVisible();
  });

  test('takes a number of acts, stepped or typed', async () => {
    const user = await simulate('PHY', '350');
    await user.press(screen.getByRole('button', { name: 'One more: Number of acts' }));
    expectFigures('€24.00', '€326.00');
    await user.paste(screen.getByLabelText('Number of acts'), '10');
    expectFigures('€120.00', '€230.00');
    await user.paste(screen.getByLabelText('Number of acts'), '1,5');
    expect(screen.queryByLabelText('Estimated refund')).toBeNull();
  });

  test.each([
    [{ limitQty: null, limitCents: 18000 }, '€180.00', /as for someone who has used nothing/],
    [{ limitQty: 0, limitCents: null }, '€0.00', /not covered/],
  ])("a visitor's estimate keeps within %j", async (limits, refund, note) => {
    // The library's pop-up needs a layout, so the list is opened in place, as for a screen reader.
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
    server.categoryLimits.Optical = limits;
    server.careTypes.find(({ code }) => code === 'OPT').capPerActCents = 50000;
    const user = await launchApp({ signedIn: false });
    await user.press(await screen.findByRole('button', { name: 'Continue without signing in' }));
    await user.press(await screen.findByRole('tab', { name: 'Benefits' }));
    await user.press(await screen.findByRole('button', { name: /^Free-regime simulator/ }));
    await user.press(await screen.findByRole('button', { name: /^Care type, / }));
    await user.press(await screen.findByRole('radio', { name: /^Glasses/ }));
    await user.paste(screen.getByLabelText('Price'), '500');
    expect(estimate()).toHaveTextContent(`Estimated refund${refund}`, { exact: false });
    expect(screen.getByText(note)).toBeVisible();
  });

  test('a pending request only adds a caution', async () => {
    server.refunds = [makeRefund({ careTypeCode: 'OPT', amountClaimedCents: 90000 })];
    await simulate('OPT', '100');
    expectFigures('€80.00', '€20.00');
    expect(screen.getByText(/are still pending/)).toBeVisible();
  });

  test('counts the limits of the year of care', async () => {
    server.refunds = [paid('OPT', 18000, { careDate: `${YEAR - 1}-12-31` })];
    const user = await simulate('OPT', '100', { year: String(YEAR - 1) });
    expectFigures('€0.00', '€100.00');
    await user.press(screen.getByRole('radio', { name: String(YEAR) }));
    await screen.findByText(/rate decides/);
    expectFigures('€80.00', '€20.00');
  });

  test("gives only an upper bound when the member's use cannot be loaded", async () => {
    failWith('5xx', 'listLimits');
    await simulate('CON-GP', '30');
    expect(await screen.findByText(/could not be loaded and is not counted/)).toBeVisible();
    expect(screen.getByLabelText('Estimated refund, at most')).toHaveTextContent(
      /€20.00Out of pocket, at least€10.00/,
    );
  });

  test('lets a number begin with 0, and explains an ambiguous one instead of estimating', async () => {
    const user = await simulate('CON-GP', '0,');
    expect(screen.queryByText(/must be more than 0/)).toBeNull();
    await user.paste(screen.getByLabelText('Price'), '1.234');
    expect(screen.getByText(/could mean thousands or cents/)).toBeVisible();
    expect(screen.queryByLabelText('Estimated refund')).toBeNull();
  });
});

describe('the homes and home support simulator', () => {
  async function simulate(type, cost, size, income) {
    const user = await launchApp({ at: 'HomeSupportSimulator' });
    await user.press(await screen.findByRole('radio', { name: type }));
    await user.paste(screen.getByLabelText('Monthly cost'), cost);
    await user.paste(screen.getByLabelText('Household size'), size);
    await user.paste(screen.getByLabelText('Monthly household income'), income);
  }
  const result = () => screen.queryByLabelText('Estimated monthly support');

  test.each([
    ['Residential home', '900', '2', '1000', '€400.00', /50% of the cost/],
    ['Residential home', '900', '2', '1.000,01', '€300.00', /40% of the cost/],
    ['Home support', '150', '1', '0', '€90.00', /60% of the cost/],
    ['Home support', '150', '1', '500,01', '€0.00', /^No support applies/],
  ])('%s at %s, for %s people on %s, gets %s', async (type, cost, size, income, support, reason) => {
    await simulate(type, cost, size, income);
    expect(result()).toHaveTextContent(`Estimated monthly support${support}`, { exact: false });
    expect(within(result()).getByText(reason)).toBeVisible();
  });

  test('refuses a household of no one', async () => {
    await simulate('Home support', '150', '0', '400');
    expect(screen.getByText('Write a whole number from 1 to 30.')).toBeVisible();
    expect(result()).toBeNull();
  });

  test('does not take missing brackets to mean no support', async () => {
    server.supportBrackets = [];
    await launchApp({ at: 'HomeSupportSimulator' });
    expect(await screen.findByText('Nothing to estimate with yet')).toBeVisible();
  });
});
