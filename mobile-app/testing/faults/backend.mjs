// Runs the real backend for the fault test. It is a process of its own, since Jest cannot load ES modules.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import process from 'node:process';
import { makePlainPdf } from '../../../backend/src/testing/invoices.js';
import { startDemoProcess } from '../../../e2e/support/demoProcess.js';
import { connectToScheme } from '../../../e2e/support/scheme.js';

const folder = await mkdtemp(join(tmpdir(), 'beneficiary-faults-'));
const demo = await startDemoProcess(folder);
process.once('disconnect', async () => {
  await demo.stop();
  await rm(folder, { recursive: true });
});

const scheme = await connectToScheme(demo);
const { holder } = await scheme.newHousehold();
const pdf = (await makePlainPdf()).toString('base64');
process.send({ url: demo.url, operatorToken: demo.operatorToken, today: scheme.today, holder, pdf });
