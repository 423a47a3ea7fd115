import { screen, waitFor } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { themes } from '../../shared/constants/theme';
import { INES } from '../../testing/fixtures';
import { launchApp, restartApp, setOffline } from '../../testing/launchApp';
import { failWith, server, standIn } from '../../testing/standIn';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

const button = (name) => screen.findByRole('button', { name });
const editButton = () => button(`Edit details: ${INES.fullName}`);
const contact = () => server.household.members[0].contact;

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
  ])('says on leaving %s that "%s" is wrong, and does not send it', async (label, text, message) => {
    const user = await openForm();
    await user.fill(label, text);
    expect(screen.getByText(message)).toBeVisible();
    await user.tap('Save');
    expect(standIn.requestContactChange).not.toHaveBeenCalled();
  });

  test('starts from a pending change, so that a second one does not drop it', async () => {
    Object.assign(contact(), { pendingChange: true, pending: { email: 'new@example.org', iban: null } });
    const user = await openForm();
    await user.fill('Town', 'Évora');
    await user.tap('Save');
    await waitFor(() =>
      expect(contact().pending).toEqual({ email: 'new@example.org', iban: null, town: 'Évora' }),
    );
  });

  test('says why nothing is sent when nothing differs', async () => {
    Object.assign(contact(), { pendingChange: true, pending: { town: 'Évora' } });
    const user = await openForm();
    await user.tap('Save');
    expect(screen.getByText('Nothing was changed.')).toBeVisible();
    await user.fill('Town', 'Coimbra');
    await user.tap('Save');
    expect(screen.getByText(/To withdraw the pending change/)).toBeVisible();
    expect(standIn.requestContactChange).not.toHaveBeenCalled();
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
  });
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
