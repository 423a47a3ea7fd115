import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const MAX_CODES_ON_A_PAGE = 8;

// Without its own file, the library would fetch one from a CDN.
const WASM_PATH = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: readFileSync(WASM_PATH) } });

/** The texts of the QR codes in a grey picture. */
export async function scanCodes({ data, width, height }) {
  // A PGM header lets grey pixels in as they are; raw pixels would have to be RGBA.
  const greyMap = Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), data]);
  const codes = await readBarcodes(greyMap, {
    formats: ['QRCode'],
    tryInvert: false,
    maxNumberOfSymbols: MAX_CODES_ON_A_PAGE,
  });
  return codes.map(({ text }) => text);
}
