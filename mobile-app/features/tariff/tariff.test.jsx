import { act, screen, waitFor } from '@testing-library/react-native';
import i18next from 'i18next';
import { queryClient } from '../../shared/services/queryCache';
import { launchApp, restartApp } from '../../testing/launchApp';
import { phone } from '../../testing/phone';
import { server, standIn } from '../../testing/standIn';

const category = (name) => screen.findByRole('button', { name: new RegExp(`^${name}: `) });

afterEach(() => act(() => i18next.changeLanguage('en')));

test('after a restart, the saved tariff is only revalidated', async () => {
  await launchApp({ at: 'Limits' });
  await category('Dental');
  const user = await restartApp();
  standIn.getTariff.mockClear();
  await act(() => queryClient.invalidateQueries());
  await waitFor(() => expect(standIn.getTariff).toHaveBeenCalled());
  expect(await standIn.getTariff.mock.results[0].value).toBeNull();
  await user.press(await screen.findByRole('button', { name: 'Limits' }));
  expect(await category('Dental')).toBeVisible();
});

test("the app's texts and the scheme's follow a change of the phone's language", async () => {
  await launchApp({ at: 'Limits' });
  await category('Optical');
  const locales = jest
    .spyOn(jest.requireMock('expo-localization'), 'getLocales')
    .mockReturnValue([{ languageCode: 'pt' }]);
  server.careTypes.find(({ code }) => code === 'OPT').categoryName = 'Ótica';
  await act(async () => phone.setAppState('active'));
  expect(await category('Ótica')).toHaveTextContent(/Restam 180,00/);
  locales.mockRestore();
});
