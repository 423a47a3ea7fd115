import { act, screen, waitFor } from '@testing-library/react-native';
import { launchApp, setOffline } from '../../testing/launchApp';
import { phone } from '../../testing/phone';
import { failWith, standIn } from '../../testing/standIn';

const bannerShows = () => screen.queryAllByText('Offline').length > 0;

test('the system wrongly reporting no network shows no banner', async () => {
  await launchApp();
  standIn.getHealth.mockClear();
  await act(async () => phone.reportNetwork(false));
  expect(standIn.getHealth).toHaveBeenCalledTimes(1);
  expect(bannerShows()).toBe(false);
});

test('a backend that does not answer shows the banner, although the system said nothing', async () => {
  await launchApp({ signedIn: false });
  failWith('timeout');
  await act(() => standIn.getHousehold().catch(() => {}));
  await waitFor(() => expect(bannerShows()).toBe(true));
});

test('the banner goes by itself when the backend answers again', async () => {
  await launchApp();
  await setOffline();
  expect(bannerShows()).toBe(true);
  failWith(null);
  await waitFor(() => expect(bannerShows()).toBe(false));
});

test('a report that repeats the last one, as Android sends for each change of signal, makes no call', async () => {
  await launchApp({ signedIn: false });
  standIn.getHealth.mockClear();
  for (const connected of [true, true, true, false]) await act(async () => phone.reportNetwork(connected));
  expect(standIn.getHealth).toHaveBeenCalledTimes(2);
});
