// Synthetic invoices on which to measure the reader. The same seed gives the same files.
import { addDays, taxIdCheckDigit } from '@beneficiary/rules';
import { addNoise, blur, layOnTable, light, toImage, toPicture } from './distortions.js';
import { invoiceCodeText, makePdf, printPage } from './invoices.js';
import { A4_PIXELS_PER_DPI, makePdfOfImages } from './scans.js';

const PHOTO_FRAME = { width: 1500, height: 2000 };

/** Each setting is drawn evenly from its range. Every photo has these faults, and its kind makes one worse. */
const ANY_PHOTO = {
  degrees: [-5, 5],
  tiltX: [-0.05, 0.05],
  tiltY: [-0.05, 0.05],
  fill: [0.88, 1],
  ink: [20, 50],
  paper: [190, 240],
  falloff: [0, 0.2],
  blurSigma: [0.4, 0.7],
  noiseSigma: [1, 4],
  quality: [60, 80],
};
const PHOTO_KINDS = {
  rotated: { degrees: [0, 360] },
  skewed: { tiltX: [-0.35, 0.35], tiltY: [-0.35, 0.35] },
  dim: { ink: [15, 30], paper: [60, 110], falloff: [0.2, 0.5], noiseSigma: [2, 5] },
  blurred: { blurSigma: [1, 1.8] },
  noisy: { noiseSigma: [10, 22] },
};
const SCAN = {
  ...ANY_PHOTO,
  dpi: [120, 300],
  degrees: [-2, 2],
  tiltX: [0, 0],
  tiltY: [0, 0],
  fill: [1, 1],
  paper: [235, 255],
  falloff: [0, 0],
  quality: [40, 70],
};

export const CORPUS_KINDS = [...Object.keys(PHOTO_KINDS), 'scanned PDF', 'vector PDF'];

function seededRandom(seed) {
  let state = seed;
  return () => {
    state = (state + 0x9e3779b9) | 0;
    const mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    const remixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((remixed ^ (remixed >>> 15)) >>> 0) / 2 ** 32;
  };
}

const drawSettings = (ranges, random) =>
  Object.fromEntries(
    Object.entries(ranges).map(([name, [low, high]]) => [name, low + random() * (high - low)]),
  );

function drawInvoice(random) {
  const below = (limit) => Math.floor(random() * limit);
  const withCheckDigit = (digits) => digits + taxIdCheckDigit(digits);
  const taxId = (start) => withCheckDigit(start + String(below(10_000)).padStart(4, '0'));
  const documentType = ['FT', 'FS', 'FR', 'RG'][below(4)];
  return {
    providerTaxId: taxId('5999'),
    buyerTaxId: random() < 0.8 ? taxId('2999') : null,
    date: addDays('2026-01-01', below(365)),
    invoiceNumber: `${documentType} S${below(100)}/${1 + below(99_999)}`,
    totalCents: 1 + below(90_000),
    documentType,
  };
}

async function capture(pdf, frame, settings, random) {
  const page = await toPicture(await printPage(pdf, Math.round(frame.height * 1.25)));
  const lit = light(layOnTable(page, frame, settings), settings);
  const picture = addNoise(await blur(lit, settings.blurSigma), settings.noiseSigma, random);
  return toImage(picture)
    .jpeg({ quality: Math.round(settings.quality) })
    .toBuffer();
}

async function scan(pdf, random) {
  const settings = drawSettings(SCAN, random);
  const height = Math.round(settings.dpi * A4_PIXELS_PER_DPI);
  const jpeg = await capture(pdf, { width: Math.round(height / Math.SQRT2), height }, settings, random);
  return makePdfOfImages([jpeg]);
}

async function makeSample(kind, random) {
  const fields = drawInvoice(random);
  const place = drawSettings({ x: [280, 440], y: [150, 400], sizeMm: [30, 40] }, random);
  const otherCodes = random() < 0.25 ? [{ text: 'https://example.org/pagamentos', x: 60, sizeMm: 25 }] : [];
  const pdf = await makePdf({
    fields,
    pages: [[{ text: invoiceCodeText(fields), ...place }, ...otherCodes]],
  });
  const expected = { ...fields, usable: true };
  if (kind === 'vector PDF') return { kind, expected, bytes: pdf };
  if (kind === 'scanned PDF') return { kind, expected, bytes: await scan(pdf, random) };
  const settings = drawSettings({ ...ANY_PHOTO, ...PHOTO_KINDS[kind] }, random);
  return { kind, expected, bytes: await capture(pdf, PHOTO_FRAME, settings, random) };
}

/** Yields `{ kind, bytes, expected }`, `perKind` of each kind. */
export async function* invoiceCorpus({ seed, perKind }) {
  const random = seededRandom(seed);
  for (let round = 0; round < perKind; round += 1) {
    for (const kind of CORPUS_KINDS) yield makeSample(kind, random);
  }
}
