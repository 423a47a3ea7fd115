import { yearOf } from '@beneficiary/rules';
import { act, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../../shared/services/queryCache';
import { careType, INES, JOAO, makeRefund, today } from '../../testing/fixtures';
import { launchApp, restartApp, setOffline } from '../../testing/launchApp';
import { failWith, server, standIn } from '../../testing/standIn';

const YEAR = yearOf(today());
const button = (name) => screen.findByRole('button', { name });
const radio = (name) => screen.getByRole('radio', { name });
const dental = (fields) => makeRefund({ beneficiaryId: INES.id, careTypeCode: 'DEN-SC', ...fields });
const paid = (amountRefundedCents, fields) => dental({ state: 'paid', amountRefundedCents, ...fields });

const hearingAids = (quantity) =>
  paid(quantity * 60000, { careTypeCode: 'HEAR', quantity, careDate: `${YEAR - 1}-05-01` });
const namesOf = (name) =>
  screen.getAllByRole('button', { name }).map(({ props }) => props.accessibilityLabel.split(': ')[0]);

/** Sets the server's clock, which decides what today is. */
const todayIs = (date) =>
  standIn.getHealth.mockResolvedValue({ now: `${date}T12:00:00.000Z`, utcOffsetMinutes: 0, demo: false });

describe('the Limits table', () => {
  test.each([
    [
      'unused',
      { limitQty: 12, limitCents: 20000 },
      () => [],
      '€200.00 left of €200.00, €0.00 used; 12 acts left of 12 acts, 0 acts used',
    ],
    [
      'part-used, with a request pending',
      { limitQty: 12, limitCents: 30000 },
      () => [paid(2000), dental(), dental({ state: 'rejected' })],
      '€280.00 left of €300.00, €20.00 used; 11 acts left of 12 acts, 1 act used; €30.00 pending; The acts left refund €247.50 at most',
    ],
    [
      'nearly used up',
      { limitQty: null, limitCents: 2200 },
      () => [paid(2000)],
      'Nearly used up; €2.00 left of €22.00, €20.00 used; No limit on acts, 1 act used',
    ],
    [
      'out of acts, so that its money is of no use',
      { limitQty: 1, limitCents: 30000 },
      () => [paid(2000)],
      `Used up; €0.00 left of €300.00, €20.00 used; 0 acts left of 1 act, 1 act used; Available again in ${YEAR + 1}`,
    ],
    [
      'past a limit of three years',
      { limitQty: null, limitCents: 1500, periodYears: 3 },
      () => [paid(2000, { careDate: `${YEAR - 1}-05-01` })],
      `Used up; €0.00 left of €15.00, €20.00 used; 0 acts left, 1 act used; Available again in ${YEAR + 2}`,
    ],
    [
      'unlimited',
      { limitQty: null, limitCents: null },
      () => [paid(4000, { quantity: 2 })],
      'No limit on money, €40.00 used; No limit on acts, 2 acts used',
    ],
    ['not covered', { limitQty: 0, limitCents: null }, () => [], 'Not covered'],
  ])('reads a category that is %s as one sentence', async (_name, limits, refunds, sentence) => {
    server.categoryLimits.Dental = limits;
    server.refunds = refunds();
    await launchApp({ at: 'Limits' });
    expect(await button(`Dental: ${sentence}.`)).toBeVisible();
  });

  test('heads a category with what its only care type can still refund', async () => {
    server.careTypes.find(({ code }) => code === 'OPT').refundRate = 0;
    server.refunds = [hearingAids(2), paid(100, { careTypeCode: 'LAB' })];
    server.careTypes.find(({ code }) => code === 'LAB').active = false;
    const user = await launchApp({ at: 'Limits' });
    await button('Optical: Not covered.');
    await button(/^Diagnostics: Not covered; €0.00 left, €1.00 used/);
    await button(new RegExp(`^Hearing: Used up; .* Available again in ${YEAR + 2}.$`));
    await user.press(radio(JOAO.fullName));
    await button('Hearing: Up to €1,200.00 left, €0.00 used; 2 acts left, 0 acts used.');
  });

  test('puts first what is nearly used up, then what is in use', async () => {
    server.refunds = [paid(1200, { careTypeCode: 'PHY' }), paid(17000, { careTypeCode: 'OPT' })];
    await launchApp({ at: 'Limits' });
    await button(/^Dental:/);
    expect(namesOf(/^\w+: /)).toEqual([
      'Optical',
      'Therapies',
      'Consultations',
      'Dental',
      'Diagnostics',
      'Hearing',
    ]);
  });

  test('orders numbered categories by their numbers', async () => {
    const numbered = (number) => careType(`T${number}`, 'Care', `Table ${number}`, 0.8, 1000);
    server.careTypes = [10, 2, 1].map(numbered);
    await launchApp({ at: 'Limits' });
    await button(/^Table 1: /);
    expect(namesOf(/^Table/)).toEqual(['Table 1', 'Table 2', 'Table 10']);
  });

  test('refreshes when the member or the year changes, and takes up a new tariff', async () => {
    const user = await launchApp({ at: 'Limits' });
    await button(/^Dental: €300.00 left/);
    const grownStale = () => act(() => queryClient.invalidateQueries({ refetchType: 'none' }));

    server.refunds = [paid(1100, { beneficiaryId: JOAO.id })];
    await grownStale();
    await user.press(radio(JOAO.fullName));
    await button(/^Dental: €289.00 left/);

    server.categoryLimits.Dental.limitCents = 10000;
    await grownStale();
    await user.press(radio(String(YEAR - 1)));
    await button(/^Dental: €100.00 left/);
  });

  test('asks for everything in one round, without waiting for the household', async () => {
    standIn.getHousehold.mockReturnValue(new Promise(() => {}));
    await launchApp({ at: 'Limits' });
    expect(await screen.findByRole('progressbar')).toBeVisible();
    expect(standIn.listLimits.mock.calls).toEqual([[YEAR], [YEAR - 1]]);
    expect(standIn.getTariff.mock.calls.map(([year]) => year)).toEqual([YEAR, YEAR - 1]);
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
    expect(screen.getByText(`${JOAO.fullName} · ${YEAR}`)).toBeVisible();
    expect(screen.getByText('€289.00 left')).toBeVisible();
    expect(screen.queryByText('€280.00 left')).toBeNull();
    await user.press(radio(String(YEAR - 1)));
    expect(screen.getByText('€293.00 left')).toBeVisible();
    expect(screen.queryByText('€289.00 left')).toBeNull();
  });

  test.each([
    [
      '06-30',
      `Yearly limits start again on 1 Jan ${YEAR + 1}. Invoices from ${YEAR - 1} can still be sent, and count in ${YEAR - 1}.`,
      /until 30 Jun/,
    ],
    ['07-01', `Yearly limits start again on 1 Jan ${YEAR + 1}.`, /have passed/],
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
    await user.press(await button('Try again'));
    await button(/^Dental:/);
    server.careTypes = [];
    await act(() => queryClient.invalidateQueries());
    expect(await screen.findByText(`No limits for ${YEAR}`)).toBeVisible();
  });
});

describe('is this covered?', () => {
  const ask = (user, typed) => user.paste(screen.getByLabelText('Is this covered?'), typed);
  const found = () =>
    screen.getAllByLabelText(/^Simulate: /).map(({ props }) => props.accessibilityLabel.slice(10));

  test("offline, a result gives the terms, the documents and the member's own remainder", async () => {
    server.refunds = [paid(12000, { careTypeCode: 'PHY', quantity: 10 })];
    await launchApp({ at: 'Limits' });
    await button(/^Therapies:/);
    const user = await restartApp(() => failWith('timeout'));
    await setOffline();
    await user.press(await button('Limits'));
    await ask(user, 'session PHYSIO');
    expect(screen.getByText('70%, up to €12.00 an act · 60 acts a year')).toBeVisible();
    expect(screen.getByText('Needs a prescription')).toBeVisible();
    expect(screen.getByText('50 acts left · €480.00 left in the category')).toBeVisible();
    await user.press(radio(JOAO.fullName));
    expect(screen.getByText('60 acts left · €600.00 left in the category')).toBeVisible();
  });

  test('care that the household has used comes first, and clearing brings the table back', async () => {
    server.refunds = [paid(2000, { beneficiaryId: JOAO.id, careTypeCode: 'CON-GP' })];
    const user = await launchApp({ at: 'Limits' });
    await button(/^Dental:/);
    await ask(user, 'consult');
    expect(found()).toEqual(['General practice consultation', 'Specialist consultation']);
    await ask(user, 'densc');
    expect(found()).toEqual(['Dental scaling']);
    await ask(user, 'tattoo');
    expect(screen.getByText('Nothing matches that search.')).toBeVisible();
    await user.press(await button('Clear the search'));
    await button(/^Dental:/);
  });
});

describe('a category', () => {
  const open = (category, year = YEAR) =>
    launchApp({ at: 'LimitCategory', params: { beneficiaryId: INES.id, category, year: String(year) } });
  const openDental = (year) => open('Dental', year);

  test("lists each line in the category, over all its period's years", async () => {
    server.categoryLimits.Dental.periodYears = 2;
    const lineItems = [
      { careTypeCode: 'CON-SP', claimedCents: 4500 },
      { careTypeCode: 'DEN-SC', claimedCents: 4500 },
      { careTypeCode: 'DEN-FI', claimedCents: 6000 },
    ];
    server.refunds = [
      dental({ state: 'paid', lineItems }),
      paid(700, { careDate: `${YEAR - 1}-03-01` }),
      paid(900, { careDate: `${YEAR - 2}-03-01` }),
    ];
    await openDental();
    expect(await screen.findByLabelText('Total used, €49.50 refunded, 3 acts')).toBeVisible();
    await button(/^Dental filling, .* €22.50 refunded, 1 act$/);
    await button(new RegExp(`^Dental scaling, 1 Mar ${YEAR - 1}, Paid, €7.00`));
    expect(screen.queryByText(/Specialist|€9.00/)).toBeNull();
    expect(screen.getByText(new RegExp(`care from ${YEAR - 1} to ${YEAR} counts`))).toBeVisible();
  });

  test("says when this year's care leaves less for a late claim", async () => {
    server.categoryLimits.Dental.periodYears = 2;
    server.refunds = [paid(29000)];
    await openDental(YEAR - 1);
    expect(await screen.findByText('€10.00 left')).toBeVisible();
    expect(screen.getByText('€0.00 of €300.00 used')).toBeVisible();
    expect(screen.getByText(/must also fit beside the care used since/)).toBeVisible();
  });

  test("shows the earlier care that a care type's own period still counts", async () => {
    server.refunds = [hearingAids(1)];
    await open('Hearing');
    expect(await screen.findByLabelText('Total in earlier years, €600.00 refunded, 1 act')).toBeVisible();
    expect(screen.getByText(`1 act left · more in ${YEAR + 2}`)).toBeVisible();
  });

  test('gives what was used in another household as one sum', async () => {
    server.refunds = [paid(2000), paid(1500)];
    standIn.listMovements.mockResolvedValue([]);
    const listRefunds = standIn.listRefunds.getMockImplementation();
    standIn.listRefunds.mockImplementation(async (filters) => {
      const { items, next } = await listRefunds(filters);
      return { items: items.filter(({ amountRefundedCents }) => amountRefundedCents === 2000), next };
    });
    await openDental();
    expect(await screen.findByLabelText('In another household, €15.00 refunded, 1 act')).toBeVisible();
    expect(screen.getByLabelText('Total used, €35.00 refunded, 2 acts')).toBeVisible();
    expect(screen.queryByText(/does not add up/)).toBeNull();
  });

  test('promises nothing of a care type under a used-up category', async () => {
    server.refunds = [paid(60000, { careTypeCode: 'PHY' })];
    await open('Therapies');
    expect(await screen.findByText(`Used up: available again in ${YEAR + 1}`)).toBeVisible();
    expect(screen.queryByText(/59 acts/)).toBeNull();
  });

  test('lists the requests of every page, which add up to used and pending', async () => {
    server.refunds = [
      ...Array.from({ length: 31 }, () => paid(101)),
      paid(4000, { state: 'approved', quantity: 2 }),
      dental({ state: 'awaiting_documents', amountClaimedCents: 4550 }),
      dental({ state: 'rejected' }),
      paid(999, { beneficiaryId: JOAO.id }),
    ];
    const user = await openDental();
    expect(await screen.findByLabelText('Total used, €71.31 refunded, 33 acts')).toBeVisible();
    expect(screen.getByLabelText(/^Dental: .* €71.31 used; .* 33 acts used; €45.50 pending/)).toBeVisible();
    expect(screen.getByLabelText('Total pending, €45.50 claimed, 1 act')).toBeVisible();
    await user.press(await button('Show more'));
    expect(screen.getAllByLabelText(/Paid, €1.01 refunded, 1 act$/)).toHaveLength(31);
    expect(screen.getByLabelText(/Approved, €40.00 refunded, 2 acts$/)).toBeVisible();
    expect(screen.queryByText('Rejected')).toBeNull();
  });

  test('refreshes figures that are older than the requests, and passes them on to the table', async () => {
    server.refunds = [dental()];
    const user = await launchApp({ at: 'Limits' });
    const row = await button(/^Dental: €300.00 left/);
    server.refunds = [paid(2000)];
    await user.press(row);
    await screen.findByLabelText('Total used, €20.00 refunded, 1 act');
    await waitFor(() => expect(screen.getByText('€280.00 left')).toBeVisible());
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
    expect(screen.queryByText('In another household')).toBeNull();

    failWith(null, 'listRefunds');
    standIn.listRefunds.mockImplementation(listRefunds);
    await user.press(await button('Try again'));
    expect(await screen.findByLabelText('Total used, €31.00 refunded, 31 acts')).toBeVisible();
    await waitFor(() => expect(screen.queryByText(/does not add up/)).toBeNull());
  });

  test("shows a care type's terms, and opens the simulator filled in", async () => {
    server.refunds = [paid(2000)];
    const user = await openDental();
    expect(await screen.findByText('80%, up to €20.00 an act · 2 acts a year')).toBeVisible();
    expect(screen.getByText('1 act left · €280.00 left in the category')).toBeVisible();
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
