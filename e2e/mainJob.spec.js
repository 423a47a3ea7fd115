// The product's main job on a demo of its own. `npm run check:package` runs this against an installed copy.
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { button, DEMO_FAMILY, NO_CONNECTION, openTab, shown, signIn } from './support/app.js';
import { startDemoProcess } from './support/demoProcess.js';
import { connectToScheme } from './support/scheme.js';
import { expect, test } from './support/test.js';
import { CARE_TYPE, expectStep, invoiceFor, next, pick, startFromInvoice, submit } from './support/wizard.js';

const JOAO = { taxId: '299990028' };

let folder, demo;

test.use({
  baseURL: async ({ browserName: _browserName }, use) => {
    folder = await mkdtemp(join(tmpdir(), 'beneficiary-main-job-'));
    demo = await startDemoProcess(folder);
    await use(demo.url);
    await demo.stop();
    await rm(folder, { recursive: true });
  },
});

test('a refund and its file are still there after the server is killed', async ({ page, expectedErrors }) => {
  expectedErrors.push(NO_CONNECTION);
  const { today } = await connectToScheme(demo);
  const invoice = await invoiceFor(JOAO, today, { providerTaxId: '500000000', totalCents: 4321 });
  await signIn(page, DEMO_FAMILY);
  await startFromInvoice(page, invoice);
  await pick(page, 'Care type', CARE_TYPE);
  await next(page);
  await expectStep(page, 'Review');
  await submit(page);

  await demo.kill();
  demo = await startDemoProcess(folder, { port: new URL(demo.url).port });
  await page.evaluate(() => [localStorage, sessionStorage].forEach((storage) => storage.clear()));
  await signIn(page, DEMO_FAMILY);

  await openTab(page, 'Refunds');
  await button(page, /João Exemplo.*43\.21/).click();
  await expect(shown(page, 'Submitted').first()).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /^Open invoice/).click(),
  ]);
  expect(invoice.buffer.equals(await readFile(await download.path()))).toBe(true);
});
