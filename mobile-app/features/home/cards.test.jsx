import { addDays } from '@beneficiary/rules';
import { act, screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { lapseSession } from '../../shared/services/session/sessionStore';
import { today } from '../../testing/fixtures';
import { launchApp, restartApp, setOffline } from '../../testing/launchApp';
import { phone, USERS_BRIGHTNESS } from '../../testing/phone';
import { failWith, server } from '../../testing/standIn';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));

const HOUR = 3_600_000;
const button = (name) => screen.findByRole('button', { name });
const brightnessBecomes = (level) => waitFor(() => expect(phone.brightness).toBe(level));

async function coldStartOffline(hoursLater) {
  await launchApp();
  await button(/^Card of João/);
  const user = await restartApp(() => {
    jest.useFakeTimers({ now: Date.now() + hoursLater * HOUR, advanceTimers: true });
    failWith('timeout');
  });
  await screen.findByText('Offline');
  return user;
}

test.each([
  ['Back', async (user) => user.press(await button('Back'))],
  ['the home button', () => act(() => phone.setAppState('background'))],
  ['a lapsed session', () => act(lapseSession)],
])('a card opens at full brightness, which leaving by %s restores', async (_way, leave) => {
  const user = await launchApp();
  await user.press(await button(/^Card of João Exemplo, number 000000102, valid until/));
  expect(await screen.findByRole('radio', { name: 'João Exemplo' })).toBeChecked();
  await brightnessBecomes(1);
  await leave(user);
  await brightnessBecomes(USERS_BRIGHTNESS);
});

describe("a dependant's card, open for 15 minutes", () => {
  const code = () => screen.findByLabelText('QR code of João Exemplo');

  async function showUntilLapse({ offline }) {
    const user = await launchApp();
    await user.press(await button(/^Card of Inês/));
    await user.press(await screen.findByRole('radio', { name: 'João Exemplo' }));
    await setOffline(offline);
    jest.useFakeTimers({ now: Date.now() + HOUR / 4, advanceTimers: true });
    act(() => phone.setAppState('active'));
    return user;
  }

  test('stays while offline, and Back leads to Sign-in', async () => {
    const user = await showUntilLapse({ offline: true });
    expect(await code()).toBeVisible();
    await brightnessBecomes(1);
    await user.press(await button('Back'));
    expect(await screen.findByText(/Your session ended/)).toBeVisible();
    await brightnessBecomes(USERS_BRIGHTNESS);
  });

  test('gives way to Sign-in while online, where Saved cards opens it again', async () => {
    const user = await showUntilLapse({ offline: false });
    await user.press(await button('Saved cards'));
    expect(await code()).toBeVisible();
  });
});

test('offline after a lapse, the saved cards are one tap away from a visitor too', async () => {
  const user = await coldStartOffline(25);
  await user.press(await button('Continue without signing in'));
  await screen.findByText('Sign in to see this');
  await user.press(await button('Saved cards'));
  expect(await screen.findByLabelText('QR code of Inês Conceição Exemplo')).toBeVisible();
});

test('an expired card says so', async () => {
  server.household.members[1].cardValidUntil = addDays(today(), -1);
  await launchApp();
  expect(await button(/^Card of João Exemplo, .* expired on/)).toHaveTextContent(/Expired/);
  expect(await button(/^Card of Inês/)).not.toHaveTextContent(/Expired/);
});

test.each([25, 29 * 24])('offline, a card saved %i hours ago opens with its stamp', async (hours) => {
  const user = await coldStartOffline(hours);
  await user.press(await button('Saved cards'));
  expect(await screen.findByLabelText('QR code of Inês Conceição Exemplo')).toBeVisible();
  expect(screen.getByText(/^Last updated/)).toBeVisible();
});

test('offline, cards saved 31 days ago ask to go online', async () => {
  await coldStartOffline(31 * 24);
  expect(screen.getByText(/Go online and sign in/)).toBeVisible();
  expect(screen.queryAllByText('Saved cards')).toHaveLength(0);
});

test("offline after a lapse, the saved data opens behind the phone's unlock, until it lies idle", async () => {
  getEnrolledLevelAsync.mockResolvedValue(1);
  authenticateAsync.mockResolvedValueOnce({ success: false }).mockResolvedValueOnce({ success: true });
  const user = await coldStartOffline(25);

  await user.press(await button('Saved refunds and limits'));
  expect(screen.queryAllByRole('tab')).toHaveLength(0);
  // The library's own label is English in every language.
  expect(authenticateAsync.mock.lastCall[0].cancelLabel).toBe('Cancel');
  await user.press(await button('Saved refunds and limits'));
  expect(await screen.findByRole('heading', { name: 'Hello, Inês' })).toBeVisible();
  await user.press(await button('Limits'));
  expect(await button(/^Dental: /)).toBeVisible();

  jest.setSystemTime(Date.now() + HOUR / 4);
  act(() => phone.setAppState('active'));
  expect(await button('Saved refunds and limits')).toBeVisible();
});
