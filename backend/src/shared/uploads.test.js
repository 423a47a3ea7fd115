import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { test } from 'node:test';
import multipart from '@fastify/multipart';
import Fastify from 'fastify';
import { MAX_OPEN_UPLOADS_OF_HOLDER, createUploads } from './uploads.js';

const part = (name) =>
  `--b\r\ncontent-disposition: form-data; name="${name}"; filename="a.pdf"\r\n\r\n%PDF\r\n`;
const BODY = `${part('first')}${part('second')}--b--\r\n`;

/** `events` emits `arrived` before each upload is taken in, and `ended` with its outcome. */
async function startReceiver(t, { beforeReceiving, work = () => 'received', ...limits }) {
  const events = new EventEmitter();
  const uploads = createUploads(limits);
  const app = Fastify({ forceCloseConnections: true }).register(multipart);
  app.post('/:id', async (request) => {
    request.holder = request.params;
    events.emit('arrived');
    await beforeReceiving?.(request);
    const outcome = await uploads.receive(request, 2, work).catch(({ code }) => code);
    events.emit('ended', outcome);
    return outcome;
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  t.after(() => app.close());

  const headers = { 'content-type': 'multipart/form-data; boundary=b' };
  return {
    ended: async () => (await once(events, 'ended'))[0],
    send: async (holder) => (await fetch(`${url}/${holder}`, { method: 'POST', headers, body: BODY })).text(),
    /** Sends `length` bytes of the body, or all of it. No length is declared, so the upload takes the queue. */
    async begin(holder, length) {
      const upload = httpRequest(`${url}/${holder}`, { method: 'POST', headers }).on('error', () => {});
      upload.write(BODY.slice(0, length));
      if (!length) upload.end();
      await once(events, 'arrived');
      return upload;
    },
  };
}

test('files read the same from memory and from disk', async (t) => {
  const work = (files) => Promise.all(files.map(async ({ read }) => String(await read())));
  const receiver = await startReceiver(t, { work });
  assert.equal(await receiver.send('ana'), '["%PDF","%PDF"]');
});

test('a sender that drops at any byte frees its place', async (t) => {
  const receiver = await startReceiver(t, { maxOpen: 1 });
  for (let length = 1; length < BODY.length; length += 1) {
    const upload = await receiver.begin('ana', length);
    upload.destroy();
    await receiver.ended();
  }
  assert.equal(await receiver.send('ana'), 'received');
});

test('so does one that disconnected before its upload was read', async (t) => {
  const beforeReceiving = ({ raw }) => new Promise((resolve) => raw.once('close', resolve));
  const receiver = await startReceiver(t, { beforeReceiving });
  (await receiver.begin('ana', 10)).destroy();
  assert.equal(await receiver.ended(), 'invalid');
});

test('a silent sender is dropped', async (t) => {
  const receiver = await startReceiver(t, { silenceMs: 100 });
  await receiver.begin('ana', 80);
  assert.equal(await receiver.ended(), 'invalid');
});

test('one holder cannot take every place, and a full server refuses at once', async (t) => {
  const receiver = await startReceiver(t, { maxOpen: MAX_OPEN_UPLOADS_OF_HOLDER + 1 });
  for (let count = 0; count < MAX_OPEN_UPLOADS_OF_HOLDER; count += 1) await receiver.begin('ana', 10);
  assert.equal(await receiver.send('ana'), 'rate_limited');
  assert.equal(await receiver.send('rui'), 'received');
  await receiver.begin('rui', 10);
  assert.equal(await receiver.send('eva'), 'busy');
});

test("a holder's pile keeps no one else waiting, and its work is dropped when the sender goes", async (t) => {
  const starts = new EventEmitter();
  const started = [];
  async function work(files, { owner, signal }) {
    started.push(owner);
    starts.emit(owner);
    if (owner === 'ana') await once(signal, 'abort');
    return owner;
  }
  const receiver = await startReceiver(t, { work });
  const [running] = await Promise.all([receiver.begin('ana'), once(starts, 'ana')]);
  const waiting = [await receiver.begin('ana'), await receiver.begin('ana'), await receiver.begin('ana')];
  assert.equal((await Promise.all([receiver.ended(), receiver.begin('rui')]))[0], 'rui');

  for (const upload of waiting) {
    upload.destroy();
    assert.equal(await receiver.ended(), 'invalid');
  }
  running.destroy();
  assert.equal(await receiver.ended(), 'ana');
  assert.deepEqual(started, ['ana', 'rui']);
});
