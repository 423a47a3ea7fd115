import { MAX_DOCUMENT_BYTES } from '@beneficiary/rules';
import fc from 'fast-check';
import sharp from 'sharp';
import { makeUnpackingPdf, withClaimedSide } from '../../backend/src/testing/hostileFiles.js';
import {
  makeInvoicePdf,
  makeInvoicePhoto,
  makeLockedPdf,
  makePdf,
  makePlainPdf,
  printPage,
} from '../../backend/src/testing/invoices.js';

const DAMAGED_COPIES = 25;

const blank = (side) => sharp({ create: { width: side, height: side, channels: 3, background: '#fff' } });

/** Copies with a few bytes overwritten, and some cut short too. */
function damagedCopies(name, bytes, seed) {
  const position = fc.nat(bytes.length - 1);
  const damage = fc.record({
    writes: fc.array(fc.tuple(position, fc.nat(255)), { minLength: 1, maxLength: 20 }),
    end: fc.option(position, { freq: 3 }),
  });
  return fc.sample(damage, { seed, numRuns: DAMAGED_COPIES }).map(({ writes, end }, index) => {
    const copy = Buffer.from(bytes);
    for (const [at, value] of writes) copy[at] = value;
    return { name: `damaged ${name} ${index}`, bytes: copy.subarray(0, end ?? undefined), mayBeRead: true };
  });
}

/** `[{ name, bytes, mayBeRead }]`. Slight damage can leave an invoice legible; no other file here has one. */
export async function badFiles(seed) {
  const pdf = await makeInvoicePdf();
  const png = await (await printPage(pdf, 1600)).png().toBuffer();
  const hostile = {
    'empty file': Buffer.alloc(0),
    'program called a PDF': Buffer.from('MZ'.padEnd(5000, '\0')),
    'locked PDF': await makeLockedPdf(),
    'PDF of 10 MB and more': await makePlainPdf({ paddingBytes: MAX_DOCUMENT_BYTES }),
    'file of 100 MB': Buffer.alloc(100_000_000, '%PDF-'),
    'PDF of 5,000 pages': await makePdf({ pages: Array(5000).fill([]) }),
    'PDF that unpacks to 500 MB': await makeUnpackingPdf(500_000_000),
    'PNG that claims 60,000 pixels a side': withClaimedSide(png, 60_000),
    'PNG of 16,000 pixels a side': await blank(16_000).png({ compressionLevel: 3 }).toBuffer(),
    'PNG of 7,000 pixels a side': await blank(7000).png().toBuffer(),
    'interlaced PNG of 7,000 pixels a side': await blank(7000).png({ progressive: true }).toBuffer(),
    'progressive JPEG of 7,000 pixels a side': await blank(7000).jpeg({ progressive: true }).toBuffer(),
  };
  return [
    ...Object.entries(hostile).map(([name, bytes]) => ({ name, bytes })),
    ...damagedCopies('PDF', pdf, seed),
    ...damagedCopies('PNG', png, seed),
    ...damagedCopies('JPEG', await makeInvoicePhoto(), seed),
  ];
}
