import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { themes } from '../../shared/constants/theme';
import { signOut } from '../../shared/services/session/lifecycle';
import { lapseSession } from '../../shared/services/session/sessionStore';
import { INES } from '../../testing/fixtures';
import { launchApp, restartApp, setOffline, signInAt } from '../../testing/launchApp';
import { failWith, server, standIn } from '../../testing/standIn';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

const button = (name) => screen.findByRole('button', { name });
const editButton = () => button(`Edit details: ${INES.fullName}`);
const contact = () => server.household.members[0].contact;

const NEW_IBAN = 'PT50000201231234567890154';
const awaitValidation = (pending) => Object.assign(contact(), { pendingChange: true, pending });
const decided = (state, fields, reason = null) => ({
  id: state,
  state,
  fields,
  reason,
  decidedAt: new Date().toISOString(),
});
const everythingStored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function openForm() {
  const user = await launchApp({ at: 'Profile' });
  await user.press(await editButton());
  await button('Save');
  return {
    ...user,
    fill: (label, text) => user.paste(screen.getByLabelText(label), text),
    tap: async (name) => user.press(await button(name)),
  };
}

describe('the edit form', () => {
  test('sends only what changed, tidied, and Profile shows it as pending beside the value in force', async () => {
    contact().idDocExpiry = '2020-01-01';
    const user = await openForm();
    await user.fill('Mobile phone', '+351 912 345 678');
    await user.tap('Save');

    expect(await screen.findByText('Pending validation')).toBeVisible();
    expect(standIn.requestContactChange.mock.calls).toEqual([
      [{ beneficiaryId: INES.id, mobile: '912345678' }],
    ]);
    expect(screen.getByText('912 345 678')).toBeVisible();
    expect(screen.getByText('910 000 001')).toBeVisible();
  });

  test.each([
    ['IBAN', 'pt50 0002 0123 1234 5678 9015 5', /This IBAN is not valid/],
    ['E-mail', 'ines@example', /Write the e-mail like/],
    ['Mobile phone', '91000000', /has 9 digits/],
    ['Postcode', ' ', /An address needs/],
  ])('says on leaving %s that "%s" is wrong, and does not send it', async (label, text, message) => {
    const user = await openForm();
    await user.fill(label, text);
    expect(screen.getByText(message)).toBeVisible();
    await user.tap('Save');
    expect(standIn.requestContactChange).not.toHaveBeenCalled();
  });

  test('starts from a pending change, so that a second one does not drop it', async () => {
    awaitValidation({ email: 'new@example.org', iban: null });
    const user = await openForm();
    await user.fill('Town', 'Évora');
    await user.tap('Save');
    await waitFor(() =>
      expect(contact().pending).toEqual({ email: 'new@example.org', iban: null, town: 'Évora' }),
    );
  });

  test('says why nothing is sent when nothing differs', async () => {
    await (await openForm()).tap('Save');
    expect(screen.getByText('Nothing was changed.')).toBeVisible();
    expect(standIn.requestContactChange).not.toHaveBeenCalled();
  });

  test('withdraws a pending change when the details in force are typed back', async () => {
    awaitValidation({ town: 'Évora' });
    const user = await openForm();
    await user.fill('Town', 'Coimbra');
    await user.tap('Save');
    await editButton();
    expect(contact().pending).toBeNull();
  });

  test('shows a change whose reply was lost as pending', async () => {
    const user = await openForm();
    await user.fill('Town', 'Évora');
    failWith('lost_reply', 'requestContactChange');
    await user.tap('Save');
    expect(await screen.findByText('Pending validation')).toBeVisible();
  });

  test("asks before the holder's IBAN is removed, and says what that does to refunds", async () => {
    const user = await openForm();
    await user.fill('IBAN', ' ');
    await user.tap('Save');
    expect(screen.getByText(/you cannot ask for refunds/)).toBeVisible();
    expect(standIn.requestContactChange).not.toHaveBeenCalled();
    await user.tap('Remove IBAN');
    expect(await screen.findByText('To be removed')).toBeVisible();
  });

  test("refuses a new document that keeps the old one's past expiry", async () => {
    contact().idDocExpiry = '2020-01-01';
    const user = await openForm();
    await user.fill('Document number', 'X003');
    await user.tap('Save');
    expect(screen.getByText('The document must expire after today.')).toBeVisible();
    expect(standIn.requestContactChange).not.toHaveBeenCalled();
  });

  test('opens again with what was typed after a lapse and a restart, until a sign-out', async () => {
    await (await openForm()).fill('Address', 'Travessa Nova 7');
    act(lapseSession);
    await restartApp();
    await signInAt();
    expect(await screen.findByLabelText('Address')).toHaveDisplayValue('Travessa Nova 7');
    expect(await everythingStored()).toContain('Travessa');
    await act(signOut);
    await waitFor(async () => expect(await everythingStored()).not.toContain('Travessa'));
  });

  test('keeps what was typed through a failure, a lost connection and a step back', async () => {
    const user = await openForm();
    await user.fill('Town', 'Évora');
    failWith('5xx', 'requestContactChange');
    await user.tap('Save');
    expect(await screen.findByText('Service unavailable, try again')).toBeVisible();

    await setOffline();
    expect(await button('Save')).toBeDisabled();
    await user.tap('Back');
    await user.tap('Keep editing');
    expect(screen.getByLabelText('Town')).toHaveDisplayValue('Évora');

    await user.tap('Back');
    await user.tap('Discard');
    expect(await editButton()).toBeDisabled();
    expect(standIn.requestContactChange).toHaveBeenCalledTimes(1);
    expect(await everythingStored()).not.toContain('Évora');
  });
});

describe('a pending change', () => {
  async function withdraw(meanwhile) {
    awaitValidation({ iban: NEW_IBAN });
    const user = await launchApp({ at: 'Profile' });
    await user.press(await button(`Withdraw change: ${INES.fullName}`));
    meanwhile?.();
    await user.press(await button('Yes, withdraw'));
  }

  test.each([null, 'lost_reply'])('can be withdrawn (failure: %s)', async (failure) => {
    await withdraw(() => failWith(failure, 'withdrawContactChange'));
    await waitFor(() => expect(screen.queryAllByText('Pending validation')).toHaveLength(0));
    expect(contact().pending).toBeNull();
  });

  test('stays, with the reason, when its withdrawal fails', async () => {
    await withdraw(() => failWith('5xx', 'withdrawContactChange'));
    expect(await screen.findByText('Service unavailable, try again')).toBeVisible();
    expect(screen.getByText('Pending validation')).toBeVisible();
  });

  test('that was accepted before its withdrawal says so', async () => {
    const outcomes = [decided('accepted', { iban: NEW_IBAN })];
    await withdraw(() => Object.assign(contact(), { pendingChange: false, pending: null, outcomes }));
    expect(await screen.findByText('Change accepted')).toBeVisible();
  });
});

test('a refusal shows on Home and in Profile, with its fields and reason, until it is seen', async () => {
  contact().outcomes = [decided('refused', { iban: NEW_IBAN }, 'The account is in another name')];
  const user = await launchApp();
  for (const tab of ['Home', 'Profile']) {
    await user.press(await screen.findByRole('tab', { name: tab }));
    for (const text of [
      'Change refused',
      'PT50 0002 0123 1234 5678 9015 4',
      'The account is in another name',
    ])
      expect(await screen.findByText(text)).toBeVisible();
  }
  await user.press(await button(/^OK/));
  await waitFor(() =>
    expect(screen.queryAllByText('Change refused', { includeHiddenElements: true })).toHaveLength(0),
  );
  expect(contact().outcomes).toEqual([]);
});

test('an expired document is marked', async () => {
  contact().idDocExpiry = '2020-01-01';
  await launchApp({ at: 'Profile' });
  expect(await screen.findAllByText('Expired')).toHaveLength(1);
  expect(screen.getByText(/Expired on 1 Jan 2020/)).toBeVisible();
});

test("a visitor's theme reaches the phone's own parts, and outlives a restart", async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const user = await launchApp({ signedIn: false });
  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
  await user.press(await button('Continue without signing in'));
  await user.press(await screen.findByRole('tab', { name: 'Profile' }));
  await user.press(await screen.findByRole('radio', { name: 'Dark' }));

  await restartApp(() => setColorScheme.mockClear());
  expect(setColorScheme.mock.calls).toEqual([['dark']]);
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(themes.dark.colors.background);
});

test('Sign out asks first, and works although the household could not be loaded', async () => {
  failWith('5xx', 'getHousehold');
  const user = await launchApp({ at: 'Profile' });
  await button('Try again');
  await user.press(await button('Sign out'));
  expect(standIn.deleteSession).not.toHaveBeenCalled();
  await user.press(await button('Yes, sign out'));
  await button('Continue without signing in');
  expect(standIn.deleteSession).toHaveBeenCalledTimes(1);
});
