import i18next from 'i18next';
import { createServer } from 'node:http';
import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { issueTokens } from '../../testing/standIn';
import { isCancelled, isTemporary } from './apiError';
import { useConnectionStore } from './connectionStore';
import { http, SILENCE_AFTER_UPLOAD_MS, SILENCE_MS, transfer } from './httpClient';
import { beginSession } from './session/lifecycle';
import { useSessionStore } from './session/sessionStore';

// The phone sends with XMLHttpRequest, which Node lacks; this build of axios speaks real HTTP here.
jest.mock('axios', () => jest.requireActual('../../../node_modules/axios/dist/node/axios.cjs'));

const { api } = jest.requireActual('./apiClient');

let backend;
const nextRequest = () => once(backend, 'request');
const failures = () => useConnectionStore.getState().failures;
const mode = () => useSessionStore.getState().mode;

function refuse(response, status, problem) {
  response.writeHead(status, { 'content-type': 'application/problem+json' }).end(JSON.stringify(problem));
}

beforeEach(async () => {
  backend = createServer();
  await once(backend.listen(0, '127.0.0.1'), 'listening');
  Object.assign(http.defaults, {
    baseURL: `http://127.0.0.1:${backend.address().port}`,
    adapter: 'http',
    proxy: false,
  });
  await beginSession(issueTokens());
});

afterEach(() => {
  backend.closeAllConnections();
  backend.close();
});

test('sends the token and the language, and gives a refusal its code and field', async () => {
  const call = api.stageRefund({});
  const [request, response] = await nextRequest();
  refuse(response, 409, { code: 'duplicate_invoice', field: 'invoiceNumber' });

  expect(request.headers.authorization).toBe(`Bearer ${useSessionStore.getState().tokens.accessToken}`);
  expect(request.headers['accept-language']).toBe(i18next.language);
  await expect(call).rejects.toMatchObject({
    status: 409,
    errors: [{ field: 'invoiceNumber', code: 'duplicate_invoice' }],
  });
  expect(mode()).toBe('signedIn');
});

test.each([
  ['ends the session that made the call', false, 'signedOut'],
  ['from an earlier session leaves the new one alone', true, 'signedIn'],
])('a 401 %s', async (_name, signsInAgain, expectedMode) => {
  const call = api.getHousehold();
  const [, response] = await nextRequest();
  if (signsInAgain) await beginSession(issueTokens());
  refuse(response, 401, { code: 'unauthorized' });

  await expect(call).rejects.toMatchObject({ status: 401 });
  expect(mode()).toBe(expectedMode);
});

test('a dropped connection is no reply, and has the connection checked', async () => {
  const before = failures();
  const call = api.getHousehold();
  const [request] = await nextRequest();
  request.socket.destroy();

  await expect(call).rejects.toMatchObject({ status: 0, code: 'no_reply' });
  expect(failures()).toBe(before + 1);
});

test.each([
  [200, 'text/html', '<h1>Sign in to this network</h1>'],
  [200, 'application/json', '{"message":"ok"}'],
  [404, 'text/html', '<h1>No such site</h1>'],
  [401, 'application/json', '{"message":"Unauthorized"}'],
])("a gateway's %d in %s is a temporary failure of every call", async (status, type, body) => {
  backend.on('request', (request, response) => {
    request.resume().on('end', () => response.writeHead(status, { 'content-type': type }).end(body));
  });
  // Node's adapter cannot send the phone's FormData.
  jest
    .spyOn(globalThis, 'FormData')
    .mockImplementation(() => Object.assign(Buffer.from('form'), { append() {} }));
  const inputs = { uploadDocuments: ['id', []], readInvoice: [{}], createSession: [{}] };

  for (const [name, call] of Object.entries(api)) {
    const error = await call(...(inputs[name] ?? [])).catch((thrown) => thrown);
    expect([name, error.code, isTemporary(error)]).toEqual([name, 'not_from_backend', true]);
  }
  expect(mode()).toBe('signedIn');
  FormData.mockRestore();
});

test.each([
  ['a call', (signal) => api.stageRefund({}, { signal })],
  ['a transfer', (signal) => transfer({ url: '/file', signal })],
])('cancelling %s ends it, and is no failure of the connection', async (_name, start) => {
  const [before, controller] = [failures(), new AbortController()];
  const call = start(controller.signal).catch((error) => error);
  const [request] = await nextRequest();
  controller.abort();

  expect([isCancelled(await call), isTemporary(await call), failures()]).toEqual([true, false, before]);
  await new Promise((resolve) => request.socket.once('close', resolve));
});

describe('a transfer', () => {
  const NEARLY = SILENCE_MS - 1000;

  /** An upload whose bytes leave when the test says. */
  function startUpload(length) {
    const data = new PassThrough();
    const upload = { onProgress() {} };
    upload.call = transfer({
      ...{
        method: 'post',
        url: '/file',
        data,
        headers: { 'content-length': length },
        isExpected: () => true,
      },
      onProgress: (share) => upload.onProgress(share),
    });
    upload.sendByte = () =>
      new Promise((resolve) => {
        upload.onProgress = resolve;
        data.write('x');
      });
    return upload;
  }

  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'clearImmediate'] }));

  test('goes on while bytes move, and then waits longer for the answer', async () => {
    const [{ call, sendByte }, arrival] = [startUpload(4), nextRequest()];
    for (const share of [0.25, 0.5, 0.75, 1]) {
      jest.advanceTimersByTime(NEARLY);
      expect(await sendByte()).toBe(share);
    }
    jest.advanceTimersByTime(SILENCE_AFTER_UPLOAD_MS - 1000);
    (await arrival)[1].end('Stored');

    await expect(call).resolves.toMatchObject({ data: 'Stored' });
  });

  test.each([
    ['part-way', 2, SILENCE_MS],
    ['after its last byte', 1, SILENCE_AFTER_UPLOAD_MS],
  ])('that stalls %s is no reply', async (_name, length, silence) => {
    const before = failures();
    const { call, sendByte } = startUpload(length);
    await sendByte();
    jest.advanceTimersByTime(silence);

    await expect(call).rejects.toMatchObject({ status: 0, code: 'no_reply' });
    expect(failures()).toBe(before + 1);
  });

  test('that downloads ends when the file stops coming', async () => {
    const call = api.downloadDocument('id', 'id');
    const [, response] = await nextRequest();
    response.writeHead(200, { 'content-type': 'application/pdf', 'content-length': 100 }).write('%PDF');
    jest.advanceTimersByTime(SILENCE_MS);

    await expect(call).rejects.toMatchObject({ status: 0, code: 'no_reply' });
  });
});
