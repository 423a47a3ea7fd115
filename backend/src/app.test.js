import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { TEST_NOW, startTestApp } from './testing/index.js';

const server = await startTestApp();
after(server.close);

test("health gives the server's instant and the scheme's offset, summer time included", async () => {
  const { body } = await server.visitor.get('/health');
  assert.deepEqual(body, { status: 'ok', now: TEST_NOW, utcOffsetMinutes: 0, demo: false });

  server.setTime('2027-06-30T23:30:00Z');
  assert.equal((await server.visitor.get('/health')).body.utcOffsetMinutes, 60);
  assert.equal(server.clock.today(), '2027-07-01');
});

test('the OpenAPI document gives every route a summary and a reply', async () => {
  const { body } = await server.visitor.get('/openapi.json');
  assert.deepEqual(body.paths['/api/operator/audit'].get.security, [{ operator: [] }]);
  for (const [path, methods] of Object.entries(body.paths)) {
    for (const { summary, responses } of Object.values(methods)) {
      assert.ok(summary, `${path} has no summary`);
      assert.ok(Object.keys(responses).length > 1, `${path} has no reply`);
    }
  }
});

test('refusals are problem documents', async () => {
  const unknown = await server.visitor.get('/nothing');
  assert.match(unknown.headers.get('content-type'), /^application\/problem\+json/);
  assert.deepEqual(unknown.body, { status: 404, code: 'not_found', title: 'Not found' });

  const { status, body } = await server.operator.get('/operator/audit?cursor=x');
  assert.deepEqual([status, body.code, body.field], [422, 'invalid', 'cursor']);
  assert.equal((await server.operator.get('/operator/audit?actor=%00')).status, 422);
  assert.equal((await server.visitor.get('/operator/audit')).status, 401);
});

test('an infinite number in an address is out of range', async () => {
  for (const path of [
    '/care-types?year=1e309',
    '/care-types?year=-Infinity',
    '/providers?lat=40&lng=Infinity',
  ]) {
    assert.equal((await server.visitor.get(path)).status, 422, path);
  }
});
