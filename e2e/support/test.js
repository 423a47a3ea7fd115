// Every browser test runs against a real demo, and fails on a console error or a request to another host.
import { test as base, expect } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { tapDeliberately } from './deliberateTaps.js';
import { startDemoProcess } from './demoProcess.js';
import { connectToScheme } from './scheme.js';

export const test = base.extend({
  scheme: [
    async ({ browserName: _browserName }, use) => {
      const folder = await mkdtemp(join(tmpdir(), 'beneficiary-e2e-'));
      const demo = await startDemoProcess(folder);
      await use(await connectToScheme(demo));
      await demo.stop();
      await rm(folder, { recursive: true });
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  page: async ({ page }, use) => {
    tapDeliberately(page);
    await use(page);
  },

  baseURL: ({ scheme }, use) => use(scheme.url),

  /** A household of this test's own. */
  household: async ({ scheme }, use) => use(await scheme.newHousehold()),

  /** Chromium logs each failed request as an error, so a test that provokes one pushes its pattern here. */
  expectedErrors: [
    async ({ context }, use) => {
      const expected = [];
      const faults = [];
      context.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
      context.on('weberror', (error) => faults.push(String(error.error().stack)));
      context.on('request', (request) => {
        const { protocol, hostname } = new URL(request.url());
        const isLocal = ['localhost', '127.0.0.1'].includes(hostname);
        if (protocol.startsWith('http') && !isLocal) faults.push(`Request to another host: ${hostname}`);
      });
      await use(expected);
      expect(faults.filter((fault) => !expected.some((pattern) => pattern.test(fault)))).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
