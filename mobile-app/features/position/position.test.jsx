import { yearOf } from '@beneficiary/rules';
import { screen } from '@testing-library/react-native';
import { INES, JOAO, makeRefund, today } from '../../testing/fixtures';
import { launchApp, setOffline } from '../../testing/launchApp';
import { failWith, server } from '../../testing/standIn';

const YEAR = yearOf(today());
const yearChip = (year) => screen.getByRole('radio', { name: String(year) });

beforeEach(() => {
  server.refunds = [
    makeRefund({ state: 'paid', amountRefundedCents: 2000 }),
    makeRefund({ state: 'paid', beneficiaryId: INES.id, amountClaimedCents: 1285, amountRefundedCents: 900 }),
  ];
});

test("shows the year's totals and each member's part, and says when a year has none", async () => {
  const user = await launchApp({ at: 'GlobalPosition' });
  expect(await screen.findByText('€42.85')).toBeVisible();
  expect(screen.getByText('€29.00')).toBeVisible();
  expect(screen.getByLabelText(JOAO.fullName)).toHaveTextContent(
    /Expenses€30.00Discounts€0.00Refunded€20.00/,
  );

  await user.press(yearChip(YEAR - 1));
  expect(await screen.findByText(`No expenses in ${YEAR - 1}`)).toBeVisible();
  expect(screen.queryByText('€42.85')).toBeNull();
});

test('offline, keeps a loaded year with its time, and says that another is not saved', async () => {
  const user = await launchApp({ at: 'GlobalPosition' });
  await screen.findByText('€42.85');
  await setOffline();
  expect(screen.getByText(/^Last updated /)).toBeVisible();
  await user.press(yearChip(YEAR - 2));
  expect(screen.getByText('Not saved on this phone')).toBeVisible();
});

test('offers a retry when the service fails', async () => {
  failWith('5xx', 'getGlobalPosition');
  const user = await launchApp({ at: 'GlobalPosition' });
  const retry = await screen.findByRole('button', { name: 'Try again' });
  failWith(null, 'getGlobalPosition');
  await user.press(retry);
  expect(await screen.findByText('€42.85')).toBeVisible();
});
