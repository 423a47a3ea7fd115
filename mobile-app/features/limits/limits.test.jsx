import { yearOf } from '@beneficiary/rules';
import { screen, waitFor } from '@testing-library/react-native';
import { INES, JOAO, makeRefund, today } from '../../testing/fixtures';
import { launchApp, restartApp, setOffline } from '../../testing/launchApp';
import { failWith, server, standIn } from '../../testing/standIn';

const YEAR = yearOf(today());
const button = (name) => screen.findByRole('button', { name });
const radio = (name) => screen.getByRole('radio', { name });
const dental = (fields) => makeRefund({ beneficiaryId: INES.id, careTypeCode: 'DEN-SC', ...fields });
const paid = (amountRefundedCents, fields) => dental({ state: 'paid', amountRefundedCents, ...fields });

/** Sets the server's clock, which decides what today is. */
const todayIs = (date) =>
  standIn.getHealth.mockResolvedValue({ now: `${date}T12:00:00.000Z`, utcOffsetMinutes: 0, demo: false });

describe('the Limits table', () => {
  test.each([
    [
      'unused',
      { limitQty: 12, limitCents: 30000 },
      () => [],
      '€300.00 left of €300.00, €0.00 used; 12 acts left of 12 acts, 0 acts used; Refunds stop when either limit runs out',
    ],
    [
      'part-used, with a request pending',
      { limitQty: 12, limitCents: 30000 },
      () => [paid(2000), dental(), dental({ state: 'rejected' })],
      '€280.00 left of €300.00, €20.00 used; 11 acts left of 12 acts, 1 act used; 1 request pending, for €30.00; At this pace, the acts run out first',
    ],
    [
      'nearly used up',
      { limitQty: 12, limitCents: 2200 },
      () => [paid(2000)],
      'Nearly used up; €2.00 left of €22.00, €20.00 used; 11 acts left of 12 acts, 1 act used; At this pace, the money runs out first',
    ],
    [
      'out of acts with money left',
      { limitQty: 1, limitCents: 30000 },
      () => [paid(2000)],
      `Used up; €280.00 left of €300.00, €20.00 used; 0 acts left of 1 act, 1 act used; The acts are used up, so no more care of ${YEAR} is refunded`,
    ],
    [
      'past a lowered limit',
      { limitQty: null, limitCents: 1500 },
      () => [paid(2000)],
      `Used up; €0.00 left of €15.00, €20.00 used; no limit on acts, 1 act used; The money is used up, so no more care of ${YEAR} is refunded`,
    ],
    [
      'unlimited, but for one care type',
      { limitQty: null, limitCents: null },
      () => [paid(4000, { quantity: 2 })],
      'No limit; no limit on money, €40.00 used; no limit on acts, 2 acts used; Dental scaling has used up its own limit',
    ],
    [
      'not covered',
      { limitQty: 0, limitCents: null },
      () => [],
      `Not covered; The scheme does not refund this care in ${YEAR}`,
    ],
  ])('reads a category that is %s as one sentence', async (_name, limits, refunds, sentence) => {
    server.categoryLimits.Dental = limits;
    server.refunds = refunds();
    await launchApp({ at: 'Limits' });
    expect(await button(`Dental: ${sentence}.`)).toBeVisible();
  });

  test('asks for everything in one round, without waiting for the household', async () => {
    standIn.getHousehold.mockReturnValue(new Promise(() => {}));
    await launchApp({ at: 'Limits' });
    expect(await screen.findByRole('progressbar')).toBeVisible();
    expect(standIn.listLimits.mock.calls).toEqual([[YEAR], [YEAR - 1]]);
    expect(standIn.listCareTypes.mock.calls).toEqual(expect.arrayContaining([[YEAR], [YEAR - 1]]));
  });

  test('switches member and year without the network, each to their own figures', async () => {
    const beneficiaryId = JOAO.id;
    server.refunds = [
      paid(2000),
      paid(1100, { beneficiaryId }),
      paid(700, { beneficiaryId, careDate: `${YEAR - 1}-12-31` }),
    ];
    const user = await launchApp({ at: 'Limits' });
    await button(/^Dental: €280.00 left/);
    standIn.listLimits.mockReturnValue(new Promise(() => {}));

    await user.press(radio(JOAO.fullName));
    expect(screen.getByText('€289.00')).toBeVisible();
    expect(screen.queryByText('€280.00')).toBeNull();
    await user.press(radio(String(YEAR - 1)));
    expect(screen.getByText('€293.00')).toBeVisible();
    expect(screen.queryByText('€289.00')).toBeNull();
  });

  test.each([
    [
      '06-30',
      `Limits start again on 1 Jan ${YEAR + 1}. Invoices from ${YEAR - 1} can still be sent, and count in ${YEAR - 1}.`,
      /until 30 Jun/,
    ],
    ['07-01', `Limits start again on 1 Jan ${YEAR + 1}.`, /have passed/],
  ])(
    'on %s, says when limits start again and whether last year is open',
    async (day, thisYears, lastYears) => {
      todayIs(`${YEAR}-${day}`);
      const user = await launchApp({ at: 'Limits' });
      expect(await screen.findByText(thisYears)).toBeVisible();
      await user.press(radio(String(YEAR - 1)));
      expect(screen.getByText(lastYears)).toBeVisible();
    },
  );

  test('offline after a restart, shows the last figures with their time', async () => {
    server.refunds = [paid(2000)];
    await launchApp({ at: 'Limits' });
    await button(/^Dental: €280.00 left/);
    const user = await restartApp(() => failWith('timeout'));
    await setOffline();
    await user.press(await button('Limits'));
    expect(await button(/^Dental: €280.00 left/)).toBeVisible();
    expect(screen.getByText(/^Last updated /)).toBeVisible();
  });

  test('offers a retry when the service fails, and says when there is no tariff', async () => {
    failWith('5xx', 'listLimits');
    const user = await launchApp({ at: 'Limits' });
    expect(await screen.findByText('Service unavailable, try again')).toBeVisible();
    failWith(null, 'listLimits');
    server.categoryLimits = {};
    await user.press(await button('Try again'));
    expect(await screen.findByText(`No limits for ${YEAR}`)).toBeVisible();
  });
});

describe('a category', () => {
  const openDental = (year = YEAR) =>
    launchApp({
      at: 'LimitCategory',
      params: { beneficiaryId: INES.id, category: 'Dental', year: String(year) },
    });

  test('lists the requests of every page, which add up to used and pending', async () => {
    server.refunds = [
      ...Array.from({ length: 31 }, () => paid(101)),
      paid(4000, { state: 'approved', quantity: 2 }),
      dental({ state: 'awaiting_documents', amountClaimedCents: 4550 }),
      dental({ state: 'rejected' }),
      paid(999, { beneficiaryId: JOAO.id }),
    ];
    await openDental();
    expect(await screen.findByLabelText('Total used, €71.31 refunded, 33 acts')).toBeVisible();
    expect(
      screen.getByLabelText(/^Dental: .* €71.31 used; .* 33 acts used; 1 request pending, for €45.50/),
    ).toBeVisible();
    expect(screen.getByLabelText('Total pending, €45.50 claimed, 1 act')).toBeVisible();
    expect(screen.getAllByLabelText(/Paid, €1.01 refunded, 1 act$/)).toHaveLength(31);
    expect(screen.getByLabelText(/Approved, €40.00 refunded, 2 acts$/)).toBeVisible();
    expect(screen.queryByText('Rejected')).toBeNull();
  });

  test('refreshes figures that are older than the requests, and passes them on to the table', async () => {
    const user = await launchApp({ at: 'Limits' });
    const row = await button(/^Dental: €300.00 left/);
    server.refunds = [paid(2000)];
    await user.press(row);
    await screen.findByLabelText('Total used, €20.00 refunded, 1 act');
    await waitFor(() => expect(screen.getByText('€280.00')).toBeVisible());
    await user.press(await button('Back'));
    expect(await button(/^Dental: €280.00 left/)).toBeVisible();
  });

  test('says so when a page is missing, and adds up after a retry', async () => {
    server.refunds = Array.from({ length: 31 }, () => paid(100));
    const listRefunds = standIn.listRefunds.getMockImplementation();
    standIn.listRefunds.mockImplementation((filters) => {
      failWith(filters.cursor ? '5xx' : null, 'listRefunds');
      return listRefunds(filters);
    });
    const user = await openDental();
    expect(await screen.findByText(/does not add up/)).toBeVisible();

    failWith(null, 'listRefunds');
    standIn.listRefunds.mockImplementation(listRefunds);
    await user.press(await button('Try again'));
    expect(await screen.findByLabelText('Total used, €31.00 refunded, 31 acts')).toBeVisible();
    expect(screen.queryByText(/does not add up/)).toBeNull();
  });

  test("shows a care type's terms, and opens the simulator filled in", async () => {
    server.refunds = [paid(2000)];
    const user = await openDental();
    expect(await screen.findByText('80% of the price, up to €20.00 an act')).toBeVisible();
    expect(screen.getByText('1 of 2 acts left')).toBeVisible();
    await user.press(await button('Simulate: Dental scaling'));
    await user.type(await screen.findByLabelText('Price'), '10');
    expect(screen.getByText('€8.00')).toBeVisible();
  });

  test.each([
    ['06-30', 1],
    ['07-01', 0],
  ])("on %s, last year's care type offers %i new refund", async (day, offered) => {
    todayIs(`${YEAR}-${day}`);
    await openDental(YEAR - 1);
    await button('Simulate: Dental scaling');
    expect(screen.queryAllByLabelText('New refund: Dental scaling')).toHaveLength(offered);
  });
});
