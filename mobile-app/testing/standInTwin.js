// The API client's functions, each made twice: to the real backend over HTTP, and to the stand-in.
import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { api } from '../shared/services/apiClient';
import { http } from '../shared/services/httpClient';
import { useSessionStore } from '../shared/services/session/sessionStore';
import { categoryLimitRows } from './fixtures';
import { disk, resetDisk } from './phoneFiles';
import { resetStandIn, server, standIn } from './standIn';
import { enterState } from './standInRefunds';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('../shared/services/backendUrl', () => ({ isBackendUrlUsable: () => true }));
jest.mock('../shared/services/session/tokenVault', () => ({ forgetTokens() {} }));

let child, invoicePdf;

async function tellBackend(...message) {
  child.send(message);
  return (await once(child, 'message'))[0];
}

/** Stops both clocks at an instant, and signs in anew. */
export async function setTime(instant) {
  jest.setSystemTime(Date.parse(instant));
  useSessionStore.setState({ tokens: await tellBackend('signInAt', instant, server.household.holderId) });
}

/** Starts both afresh, with a household and a tariff that `change` may edit first. */
export async function reset(change) {
  resetDisk();
  resetStandIn();
  change?.(server);
  await tellBackend('setTariff', { careTypes: server.careTypes, categoryLimits: categoryLimitRows() });
  await tellBackend('setHousehold', server.household);
  await setTime('2027-03-15T10:00:00.000Z');
}

beforeAll(async () => {
  child = fork(require.resolve('./standInBackend.mjs'));
  const [started] = await once(child, 'message');
  http.defaults.baseURL = `${started.url}/api`;
  invoicePdf = Buffer.from(started.invoicePdf, 'base64');
  await tellBackend('addReferenceData', server);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'setTimeout', 'clearTimeout'] });
});

beforeEach(() => reset());

afterAll(async () => {
  child.disconnect();
  await once(child, 'exit');
});

/** A file that both can read: Node's FormData takes a Blob, and the stand-in follows a phone's `uri`. */
export function aFile({ bytes = invoicePdf, type = 'application/pdf' } = {}) {
  const id = randomUUID();
  disk.files.set(id, bytes);
  return { id, name: 'invoice.pdf', part: Object.assign(new Blob([bytes], { type }), { uri: id }) };
}

const DECIDED_FIELDS = [
  ...['lineItems', 'claimedLineItems', 'careTypeCode', 'careTypeName', 'category', 'quantity'],
  ...['amountRefundedCents', 'rejectionReason', 'resendable'],
];

/** The backend's operator decides, and the stand-in is given the outcome. */
async function decide(command, { id }, ...args) {
  const decided = await tellBackend(command, { id }, ...args);
  const refund = server.refunds.find((stored) => stored.id === id);
  const outcome = Object.fromEntries(DECIDED_FIELDS.map((field) => [field, decided[field]]));
  for (const { state, event, message } of decided.timeline.slice(refund.timeline.length))
    enterState(refund, state, { event, message, ...outcome });
}

export const advanceTo = (...args) => decide('advanceTo', ...args);
export const correct = (...args) => decide('correct', ...args);

// Each side makes up its own cursors, tokens, references, ETags and movement ids.
function blankOpaque(key, value) {
  const isOpaque =
    ['next', 'accessToken', 'refreshToken', 'reference', 'etag'].includes(key) ||
    (key === 'id' && this.kind && this.refundId);
  return isOpaque && value ? typeof value : value;
}

async function outcomeOf(call) {
  const reply = await call.catch((error) => {
    const { status, code, field, errors } = error;
    if (!status) throw error;
    return { status, code, field, errors };
  });
  return JSON.parse(JSON.stringify(reply || null, blankOpaque));
}

/** Each function asserts that both give the same reply or refusal, and resolves to it. */
export const both = Object.fromEntries(
  Object.keys(api).map((name) => [
    name,
    async (...args) => {
      const expected = await outcomeOf(api[name](...args));
      expect(await outcomeOf(standIn[name](...args))).toStrictEqual(expected);
      return expected;
    },
  ]),
);
