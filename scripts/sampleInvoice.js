// Writes a made-up invoice with a QR code, dated today and made out to the demo's João, for trying the wizard.
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createClock } from '../backend/src/shared/clock.js';
import { makeInvoicePdf } from '../backend/src/testing/invoices.js';
import { ROOT } from './run.js';

const JOAO_TAX_ID = '299990028';

const clock = createClock();
const invoiceNumber = `FR ${clock.year()}/${String(clock.now()).slice(-6)}`;
const file = join(ROOT, '.cache', 'invoice.pdf');

await mkdir(join(ROOT, '.cache'), { recursive: true });
await writeFile(file, await makeInvoicePdf({ buyerTaxId: JOAO_TAX_ID, date: clock.today(), invoiceNumber }));
console.log(`Invoice ${invoiceNumber} is in ${file}`);
