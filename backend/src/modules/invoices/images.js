import sharp from 'sharp';
import { ENLARGED_WIDTH, MAX_IMAGE_PIXELS, PICTURE_WIDTH, scaleTo } from './caps.js';

sharp.cache(false);
sharp.concurrency(1);

const JPEG_START_OF_SCAN = 0xda;
const JPEG_END = Buffer.from([0xff, 0xd9]);

/** Skips the headers first, since a thumbnail in them has an end marker of its own. */
function jpegHasEnd(bytes) {
  let at = 2;
  while (at + 4 <= bytes.length && bytes[at] === 0xff && bytes[at + 1] !== JPEG_START_OF_SCAN) {
    at += bytes[at + 1] === 0xff ? 1 : 2 + bytes.readUInt16BE(at + 2);
  }
  return bytes.includes(JPEG_END, at);
}

const pngHasEnd = (bytes) => bytes.lastIndexOf('IEND') >= 0;

/** `{ isTooLarge }`, or `{ error }`, from the header and the end marker alone: no pixel is decoded. */
export async function checkImage(bytes) {
  const header = await sharp(bytes, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(() => null);
  if (!header || !(header.format === 'png' ? pngHasEnd : jpegHasEnd)(bytes)) return { error: 'file_damaged' };
  return { isTooLarge: header.width * header.height > MAX_IMAGE_PIXELS };
}

async function toGreyPicture(image) {
  const { data, info } = await image
    .greyscale()
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

const scaled = (image, { width, height }, scale) =>
  image.resize(Math.ceil(width * scale), Math.ceil(height * scale), { fit: 'inside' });

/** A picture is `{ data, width, height }`, a byte a pixel. Null when the pixels cannot be decoded. */
export async function decodeImage(bytes) {
  const image = sharp(bytes, { failOn: 'error' }).flatten({ background: 'white' });
  const size = await image.metadata();
  return toGreyPicture(scaled(image, size, Math.min(1, scaleTo(PICTURE_WIDTH, size)))).catch(() => null);
}

const SHARPENING = {
  width: 5,
  height: 5,
  kernel: [
    [0, -1, -2, -1, 0],
    [-1, -1, 3, -1, -1],
    [-2, 3, 16, 3, -2],
    [-1, -1, 3, -1, -1],
    [0, -1, -2, -1, 0],
  ].flat(),
};

/** For a code that is out of focus, faint, or small. */
const RETOUCHES = [
  (image) => image.convolve(SHARPENING),
  (image) => image.normalise(),
  (image, size) => scaled(image, size, scaleTo(ENLARGED_WIDTH, size)),
];

/** The picture as it is, then retouched in each way that may bring a code out. */
export async function* versionsOf(picture) {
  yield picture;
  const { data, width, height } = picture;
  for (const retouch of RETOUCHES) {
    yield toGreyPicture(retouch(sharp(data, { raw: { width, height, channels: 1 } }), picture));
  }
}
