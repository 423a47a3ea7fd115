import { createServer } from 'node:http';
import { once } from 'node:events';
import { issueTokens } from '../../testing/standIn';
import { useConnectionStore } from './connectionStore';
import { http } from './httpClient';
import { beginSession } from './session/lifecycle';
import { useSessionStore } from './session/sessionStore';

// The phone sends with XMLHttpRequest, which Node lacks; this build of axios speaks real HTTP here.
jest.mock('axios', () => jest.requireActual('../../../node_modules/axios/dist/node/axios.cjs'));

let backend;
const nextRequest = () => once(backend, 'request');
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

test('sends the token, and gives a refusal its code and field', async () => {
  const call = http.post('/refunds', {});
  const [request, response] = await nextRequest();
  refuse(response, 409, { code: 'duplicate_invoice', field: 'invoiceNumber' });

  expect(request.headers.authorization).toBe(`Bearer ${useSessionStore.getState().tokens.accessToken}`);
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
  const call = http.get('/household');
  const [, response] = await nextRequest();
  if (signsInAgain) await beginSession(issueTokens());
  refuse(response, 401, { code: 'unauthorized' });

  await expect(call).rejects.toMatchObject({ status: 401 });
  expect(mode()).toBe(expectedMode);
});

test('a dropped connection is no reply, and has the connection checked', async () => {
  const { failures } = useConnectionStore.getState();
  const call = http.get('/household');
  const [request] = await nextRequest();
  request.socket.destroy();

  await expect(call).rejects.toMatchObject({ status: 0, code: 'no_reply' });
  expect(useConnectionStore.getState().failures).toBe(failures + 1);
});
