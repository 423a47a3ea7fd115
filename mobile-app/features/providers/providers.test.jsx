import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { COIMBRA } from '../../testing/fixtures';
import { launchApp, restartApp, setOffline } from '../../testing/launchApp';
import { failWith, server, standIn } from '../../testing/standIn';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const HERE = { coords: { latitude: 40.2173456, longitude: -8.4139876 } };
const CLINIC = /Clínica Exemplo do Mondego/;
const NEVER = new Promise(() => {});
const button = (name) => screen.findByRole('button', { name });
const townField = () => screen.findByLabelText('Town or postcode');
const lastSearch = () => standIn.searchProviders.mock.lastCall[0];
const open = () => launchApp({ at: 'Providers' });
const deny = () => Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

async function reopen() {
  const user = await restartApp();
  await user.press(await screen.findByRole('tab', { name: 'Providers' }));
  return user;
}

beforeEach(() => {
  Location.requestForegroundPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockReset().mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockReset().mockResolvedValue(HERE);
});

describe('the position', () => {
  test('is sent only to about 100 metres, and a recent one is used at once', async () => {
    Location.getCurrentPositionAsync.mockReturnValue(NEVER);
    Location.getLastKnownPositionAsync.mockResolvedValue(HERE);
    await open();
    expect(await button(CLINIC)).toHaveTextContent(/General practice.*239 000 001.*1\.1 km/);
    expect(lastSearch()).toMatchObject({ lat: 40.217, lng: -8.414, radiusKm: 10 });
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  test('that never arrives gives way to town search', async () => {
    jest.useFakeTimers();
    Location.getCurrentPositionAsync.mockReturnValue(NEVER);
    await open();
    await screen.findByText('Finding your location…');
    await act(() => jest.advanceTimersByTimeAsync(8_000));
    expect(screen.getByText(/Your location could not be found/)).toBeVisible();
    expect(await townField()).toBeVisible();
  });

  test('that cannot be had now gives way to an older one', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
    Location.getLastKnownPositionAsync.mockResolvedValueOnce(null).mockResolvedValue(HERE);
    await open();
    expect(await button(CLINIC)).toBeVisible();
  });
});

describe('with location denied', () => {
  beforeEach(deny);

  test('a typed town lists providers, and is remembered until the location is allowed', async () => {
    await (await open()).type(await townField(), 'coimbra', { submitEditing: true });
    await button(CLINIC);
    expect(lastSearch()).toMatchObject({ lat: COIMBRA.lat, lng: COIMBRA.lng });

    const user = await reopen();
    await user.press(await button(/From the centre of Coimbra/));
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    await user.press(await button('Use my location'));
    await screen.findByText('Near you');
    await waitFor(() => expect(lastSearch().lat).toBe(40.217));
  });

  test('the user picks among towns that share a name', async () => {
    const lagoa = (district, lat) => ({ name: 'Lagoa', municipality: 'Lagoa', district, lat, lng: -8 });
    server.places = [lagoa('Açores', 37.7), lagoa('Faro', 37.1)];
    const user = await open();
    await user.type(await townField(), 'Lagoa', { submitEditing: true });
    await screen.findByText('Several places match. Choose one.');
    expect((await townField()).props['aria-invalid']).toBe(false);
    await user.press(await button(/Faro/));
    await screen.findByText('From the centre of Lagoa, Faro');
    expect(lastSearch().lat).toBe(37.1);
  });
});

test('with no results it suggests each next radius, and then to clear the filters', async () => {
  const user = await open();
  await button(CLINIC);
  await user.press(screen.getByRole('radio', { name: '1 km' }));
  await user.press(await button('Search within 5 km'));
  await button(CLINIC);

  await user.paste(screen.getByLabelText('Search providers'), 'nobody');
  await user.press(await button('Search within 10 km'));
  await user.press(await button('Search within 25 km'));
  await user.press(await button('Clear filters'));
  expect(await button(CLINIC)).toBeVisible();
});

test('a failed search offers a retry', async () => {
  failWith('5xx', 'searchProviders');
  const user = await open();
  const retry = await button('Try again');
  failWith(null, 'searchProviders');
  await user.press(retry);
  expect(await button(CLINIC)).toBeVisible();
});

test('only the last list is saved, without the position, and it calls and directs offline', async () => {
  const online = await open();
  await button(CLINIC);
  await online.press(screen.getByRole('radio', { name: '5 km' }));
  await waitFor(async () => expect(await AsyncStorage.getItem('replies')).toContain('"radiusKm":5'));
  const saved = await AsyncStorage.getItem('replies');
  expect(saved.match(/do Mondego/g)).toHaveLength(1);
  expect(saved).not.toMatch(/40\.217|8\.41[34]/);

  await setOffline();
  const user = await reopen();
  await screen.findByText('Within 5 km of where you were');
  await user.press(await button(CLINIC));
  await user.press(await button('Call'));
  expect(openURL).toHaveBeenLastCalledWith('tel:239000001');
  await user.press(await button('Directions'));
  expect(openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=40.2089,-8.4266',
      android: 'geo:40.2089,-8.4266?q=40.2089,-8.4266',
    }),
  );
});

describe('the map', () => {
  const keyOf = (platform) => `EXPO_PUBLIC_GOOGLE_MAPS_${platform.toUpperCase()}_KEY`;
  const drawn = (type) => screen.root.findAllByType(type);
  afterEach(() => ['ios', 'android'].forEach((platform) => delete process.env[keyOf(platform)]));

  test("is never made without this platform's key, and the list stands alone", async () => {
    process.env[keyOf(Platform.OS === 'ios' ? 'android' : 'ios')] = 'made-up';
    await open();
    await button(CLINIC);
    expect(drawn('MapView')).toEqual([]);
  });

  test("is Google's, with a marker that opens each provider", async () => {
    process.env[keyOf(Platform.OS)] = 'made-up';
    await open();
    await button(CLINIC);
    expect(drawn('MapView')[0].props.provider).toBe('google');
    const [marker] = drawn('Marker');
    expect(marker.props.coordinate).toEqual({ latitude: 40.2089, longitude: -8.4266 });
    await act(async () => marker.props.onCalloutPress());
    expect(await button('Directions')).toBeVisible();
  });
});
