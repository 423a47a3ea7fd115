// The real Sentry SDK, read where it hands its requests to the network.
import * as Sentry from '@sentry/react-native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { HOLDER_IBAN, INES, JOAO } from '../../testing/fixtures';
import { launchApp } from '../../testing/launchApp';
import { startCrashReports } from './crashReports';
import { useSessionStore } from './session/sessionStore';

const mockFault = { error: null };

// A part of the wizard's Invoice step, which fails on demand.
jest.mock('../components/TextField', () => {
  const actual = jest.requireActual('../components/TextField');
  function AmountField(props) {
    if (mockFault.error) throw mockFault.error;
    return <actual.AmountField {...props} />;
  }
  return { ...actual, AmountField };
});

// The SDK itself, on a phone that has its native half.
jest.mock('@sentry/react-native', () => {
  require('react-native').NativeModules.RNSentry = { initNativeSdk: jest.fn() };
  return jest.requireActual('@sentry/react-native');
});

const DSN = 'https://public@reports.test/1';
const network = jest.fn();
const phonesHandler = jest.fn();
const hermes = { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() };

const button = (name) => screen.findByRole('button', { name });
const envelopes = () => network.mock.calls.map(([, { body }]) => String(body));
const eventIn = (envelope) => JSON.parse(envelope.split('\n')[2]);

async function crashWizard(makeError) {
  const user = await launchApp({
    at: 'RefundWizard',
    params: { beneficiaryId: JOAO.id, careTypeCode: 'CON-GP' },
  });
  await user.press(await button('Next'));
  await user.press(await screen.findByRole('radio', { name: 'Today' }));
  await user.press(await button('Next'));
  await user.paste(await screen.findByLabelText('Provider tax number'), '599990015');
  await user.paste(screen.getByLabelText('Amount paid'), '47,11');
  // React logs the error that a boundary caught.
  console.error.mockImplementation(() => {});
  mockFault.error = makeError();
  fireEvent.changeText(screen.getByLabelText('Invoice number'), 'FT SECRET/1');
  await screen.findByText('This screen stopped working');
  mockFault.error = null;
  return user;
}

beforeAll(() => {
  global.fetch = network;
  global.HermesInternal = hermes;
  global.ErrorUtils.setGlobalHandler(phonesHandler);
});
beforeEach(() => network.mockReset().mockResolvedValue({ status: 200, headers: new Map() }));

test('without a DSN nothing is sent, and a crashed wizard opens again with what was typed', async () => {
  startCrashReports();
  const user = await crashWizard(() => new Error('Broken'));
  await user.press(await button('Try again'));
  expect(await screen.findByLabelText('Invoice number')).toHaveDisplayValue('FT SECRET/1');
  expect(Sentry.getClient()).toBeUndefined();
  expect(network).not.toHaveBeenCalled();
});

describe('with a DSN', () => {
  beforeEach(() => startCrashReports(DSN));

  test('a crash in the wizard is reported with no name, number, token, id or coordinate', async () => {
    let secrets;
    await crashWizard(() => {
      const { tokens, place } = useSessionStore.getState();
      secrets = [
        ...['Inês', 'João', 'Exemplo', 'SECRET', '47,11', '599990015', '40.2173', INES.contact.email],
        ...[JOAO.beneficiaryNumber, JOAO.taxId, HOLDER_IBAN, JOAO.id, place.params.draftId],
        ...[tokens.accessToken, tokens.refreshToken],
      ];
      // Every way in which they could ride along.
      const everything = secrets.join(' ');
      Sentry.addBreadcrumb({ category: 'xhr', data: { url: `/providers?${everything}` } });
      Sentry.setUser({ id: JOAO.id, username: INES.fullName });
      Sentry.setTag('note', everything);
      Sentry.setContext('draft', { everything });
      const likeFrames = `\n    at ${JOAO.fullName} (${HOLDER_IBAN})\n    at Exemplo (/refund/${JOAO.id}:1:2)`;
      return Object.assign(new TypeError(everything + likeFrames, { cause: new Error(everything) }), {
        secrets,
      });
    });

    await waitFor(() => expect(network).toHaveBeenCalledTimes(1));
    expect(network.mock.calls[0][0]).toMatch('https://reports.test/api/1/envelope/');
    const [envelope] = envelopes();
    expect(secrets.filter((secret) => envelope.includes(secret))).toEqual([]);

    const { exception, tags, sdk, ...rest } = eventIn(envelope);
    expect(Object.keys(rest).sort()).toEqual([
      'environment',
      'event_id',
      'level',
      'platform',
      'release',
      'timestamp',
    ]);
    expect(tags).toEqual({ os: expect.stringMatching(/^(ios|android) /), screen: 'RefundWizard' });
    expect(sdk.settings.infer_ip).toBe('never');
    expect(exception.values).toMatchObject([{ type: 'TypeError', mechanism: { handled: false } }]);
    expect(exception.values[0].stacktrace.frames.map((frame) => frame.function)).toContain('makeError');
  });

  test('an uncaught error and an unhandled rejection are reported, and a mere message is not', async () => {
    const error = Object.assign(new Error(INES.fullName), { name: INES.fullName });
    Sentry.captureMessage(INES.fullName);
    await global.ErrorUtils.getGlobalHandler()(error, true);
    hermes.enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, { holder: INES });
    await Sentry.flush();

    const kinds = envelopes().map((envelope) => eventIn(envelope).exception.values[0].mechanism.type);
    expect(kinds).toEqual(['onerror', 'onunhandledrejection']);
    expect(envelopes().join()).not.toMatch(/Inês|holder/);
    expect(phonesHandler).toHaveBeenCalledWith(error, true);
  });

  test('the native SDK, whose reports cannot be filtered, is never started', () => {
    expect(NativeModules.RNSentry.initNativeSdk).not.toHaveBeenCalled();
  });

  test('an unreachable Sentry changes nothing', async () => {
    network.mockRejectedValue(new TypeError('Network request failed'));
    const user = await crashWizard(() => new Error('Broken'));
    await waitFor(() => expect(network).toHaveBeenCalledTimes(1));
    await user.press(await button('Try again'));
    expect(await screen.findByLabelText('Amount paid')).toHaveDisplayValue('47,11');
  });
});
