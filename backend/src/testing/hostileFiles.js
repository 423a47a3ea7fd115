// Small files that would cost a careless reader gigabytes.
import { crc32, deflateSync } from 'node:zlib';
import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { makeInvoicePdf } from './invoices.js';

/** The same PNG, claiming to be `side` pixels square. */
export function withClaimedSide(png, side) {
  const claiming = Buffer.from(png);
  claiming.writeUInt32BE(side, 16);
  claiming.writeUInt32BE(side, 20);
  claiming.writeUInt32BE(crc32(claiming.subarray(12, 29)), 29);
  return claiming;
}

/** An invoice whose page unpacks to `sizeBytes`. */
export async function makeUnpackingPdf(sizeBytes) {
  const document = await PDFDocument.load(await makeInvoicePdf());
  const spaces = document.context.stream(deflateSync(Buffer.alloc(sizeBytes, ' ')), {
    Filter: PDFName.of('FlateDecode'),
  });
  document.getPage(0).node.addContentStream(document.context.register(spaces));
  return Buffer.from(await document.save());
}
