import assert from 'node:assert/strict';
import { test } from 'node:test';
import { freePort } from './freePort.js';

test('no port is given twice, and none that the system gives out by itself', async () => {
  const ports = [];
  while (ports.length < 500) ports.push(await freePort());
  assert.equal(new Set(ports).size, ports.length);
  assert.ok(Math.max(...ports) < 32_768);
});
