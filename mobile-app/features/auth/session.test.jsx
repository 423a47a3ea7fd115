import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { ApiError } from '../../shared/services/apiError';
import { signOut } from '../../shared/services/session/lifecycle';
import { JOAO } from '../../testing/fixtures';
import { launchApp, restartApp, signInAt } from '../../testing/launchApp';
import { phone } from '../../testing/phone';
import { failWith, server, standIn } from '../../testing/standIn';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const MINUTE = 60_000;
const CODE_LINK = 'beneficiary://sign-in?code=one-time';
const button = (name) => screen.findByRole('button', { name });
const signInButton = () => button('Sign in with digital mobile key');
const home = () => screen.findByRole('heading', { name: 'Hello, Inês' });
const everythingStored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function signInWith(browserResult) {
  openAuthSessionAsync.mockReset().mockResolvedValue(browserResult);
  const user = await launchApp({ signedIn: false });
  await user.press(await signInButton());
  return user;
}

describe('signing in', () => {
  test('redeems the code with the verifier behind the challenge, and keeps tokens in the keychain only', async () => {
    await signInWith({ type: 'success', url: CODE_LINK });
    await home();

    const challenge = new URL(openAuthSessionAsync.mock.calls[0][0]).searchParams.get('codeChallenge');
    const { code, codeVerifier } = standIn.createSession.mock.calls[0][0];
    expect(code).toBe('one-time');
    expect(createHash('sha256').update(codeVerifier).digest('base64url')).toBe(challenge);
    expect([...phone.keychain.keys()]).toEqual(['tokens']);
    expect(await everythingStored()).not.toContain(JSON.parse(phone.keychain.get('tokens')).refreshToken);
  });

  test.each([
    [{ type: 'cancel' }, 'Sign-in was cancelled.'],
    [{ type: 'success', url: 'beneficiary://sign-in?error=cancelled' }, 'Sign-in was cancelled.'],
    [{ type: 'success', url: 'beneficiary://sign-in?error=failed' }, /did not work/],
  ])('%j shows a message and a retry', async (result, message) => {
    await signInWith(result);
    expect(await screen.findByText(message)).toBeVisible();
    expect(await button('Try again')).toBeEnabled();
  });

  test('tells a dependant where their card is', async () => {
    standIn.createSession.mockRejectedValueOnce(new ApiError(403, { code: 'not_a_holder' }));
    await signInWith({ type: 'success', url: CODE_LINK });
    expect(await screen.findByText(/does not belong to a holder/)).toBeVisible();
  });

  test('follows the link even when the browser reported a dismissal, and only once', async () => {
    await signInWith({ type: 'dismiss' });
    await button('Try again');
    await act(async () => [phone.openLink(CODE_LINK), phone.openLink(CODE_LINK)]);
    await home();
    expect(standIn.createSession).toHaveBeenCalledTimes(1);
  });

  test('finishes on a cold start when the app was ended behind the browser', async () => {
    await signInWith(new Promise(() => {}));
    await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
    await restartApp(() => phone.openLink(CODE_LINK));
    expect(await home()).toBeVisible();
  });

  test("does not spend a later sign-in on an earlier one's link when Android rebuilds the screen", async () => {
    await signInWith(new Promise(() => {}));
    await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
    await act(async () => phone.openLink('beneficiary://sign-in?error=failed'));
    await screen.findByText(/did not work/);
    phone.keychain.set('codeVerifier', 'of-the-later-one');
    await restartApp();
    await act(async () => phone.openLink(CODE_LINK));
    expect(await home()).toBeVisible();
  });

  test('ignores a link that this app did not ask for', async () => {
    await launchApp({ signedIn: false });
    await act(async () => phone.openLink(CODE_LINK));
    expect(standIn.createSession).not.toHaveBeenCalled();
  });
});

describe('after a restart', () => {
  beforeEach(async () => {
    await launchApp();
    await home();
  });

  test('the session goes on', async () => {
    await restartApp();
    expect(await home()).toBeVisible();
  });

  test('a fresh install starts signed out, although the keychain kept the tokens', async () => {
    await restartApp(() => AsyncStorage.clear());
    await signInButton();
    expect(phone.keychain.size).toBe(0);
  });

  test('an unreadable keychain means signed out, with the cards kept', async () => {
    await restartApp(() => (phone.keychainFails = true));
    expect(await button('Saved cards')).toBeVisible();
  });
});

describe('a session', () => {
  const idle = (minutes) => act(() => jest.advanceTimersByTimeAsync(minutes * MINUTE));
  const touch = () => act(async () => fireEvent.press(screen.getByRole('tab', { name: 'Home' })));

  test('is renewed by activity only, and lapses after 15 idle minutes', async () => {
    jest.useFakeTimers();
    await launchApp();
    await home();
    await touch();
    await idle(14);
    expect(standIn.refreshSession).not.toHaveBeenCalled();

    await touch();
    expect(standIn.refreshSession).toHaveBeenCalledTimes(1);
    await idle(14);
    await home();
    await idle(1.1);
    expect(screen.getByText(/Your session ended/)).toBeVisible();
    expect(standIn.refreshSession).toHaveBeenCalledTimes(1);
    expect(phone.keychain.size).toBe(0);
  });

  test('lapses in the background, where timers stand still', async () => {
    jest.useFakeTimers();
    await launchApp();
    await home();
    jest.setSystemTime(Date.now() + 16 * MINUTE);
    act(() => phone.setAppState('active'));
    expect(screen.getByText(/Your session ended/)).toBeVisible();
  });

  test('ends on a 401, without a refresh', async () => {
    failWith(401, 'getHousehold');
    await launchApp();
    expect(await screen.findByText(/Your session ended/)).toBeVisible();
    expect(standIn.refreshSession).not.toHaveBeenCalled();
  });

  test('signing out revokes it and wipes what was cached', async () => {
    await launchApp();
    await waitFor(async () => expect(await AsyncStorage.getItem('replies')).toContain('Exemplo'));
    await act(signOut);
    expect(standIn.deleteSession).toHaveBeenCalledTimes(1);
    await waitFor(async () => expect(await everythingStored()).not.toContain('Exemplo'));
    expect(screen.queryByText('Saved cards')).toBeNull();
  });

  test("another holder's sign-in wipes the first holder's data before anything loads", async () => {
    await launchApp();
    await home();
    await restartApp(() => phone.keychain.clear());
    server.household.holderId = JOAO.id;
    failWith('5xx');
    await signInAt();
    expect(screen.queryByText(/Inês/)).toBeNull();
    await waitFor(async () => expect(await everythingStored()).not.toContain('Exemplo'));
  });
});

describe('what a lapsed holder saved', () => {
  async function lapse() {
    await launchApp();
    await home();
    const user = await restartApp(() => phone.keychain.clear());
    await button('Saved cards');
    return user;
  }
  async function expectItGone() {
    await waitFor(async () => expect(await everythingStored()).not.toContain('Exemplo'));
    expect(screen.queryAllByText(/^(Saved cards|Remove saved data)$/)).toHaveLength(0);
  }

  test('goes when the server says that the key is no holder’s', async () => {
    const user = await lapse();
    openAuthSessionAsync.mockResolvedValue({ type: 'success', url: CODE_LINK });
    standIn.createSession.mockRejectedValueOnce(new ApiError(403, { code: 'not_a_holder' }));
    await user.press(await signInButton());
    expect(await screen.findByText(/the saved cards were removed/)).toBeVisible();
    await expectItGone();
  });

  test('can be removed from Sign-in, which asks first', async () => {
    const user = await lapse();
    await user.press(await button('Remove saved data'));
    expect(await everythingStored()).toContain('Exemplo');
    await user.press(await button('Yes, remove'));
    await expectItGone();
  });
});

test("a visitor is asked to sign in, and sees nothing of a lapsed holder's data", async () => {
  await launchApp();
  await home();
  const user = await restartApp(() => phone.keychain.clear());
  await user.press(await button('Continue without signing in'));
  expect(await screen.findByText('Sign in to see this')).toBeVisible();
  expect(screen.queryByText(/Inês/)).toBeNull();
});
