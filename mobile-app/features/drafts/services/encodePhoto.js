// Re-encoding a photo rotates it upright and drops its metadata, location included.
import { ImageManipulator } from 'expo-image-manipulator';

// The QR code on a full page can be read down to 1,200 pixels.
const LONG_SIDE = 2000;
// A long receipt keeps this width, or its print could not be read.
const SHORT_SIDE = 1200;
const MAX_PIXELS = 16_000_000;
const QUALITY = 0.8;

function scaleFor(width, height) {
  const legible = Math.max(LONG_SIDE / Math.max(width, height), SHORT_SIDE / Math.min(width, height));
  return Math.min(1, legible, Math.sqrt(MAX_PIXELS / (width * height)));
}

/**
 * `format` is `jpeg` or `png`, and a `shrink` below 1 makes it smaller than usual. Resolves to the new copy's URI, and
 * rejects if the source is no image.
 */
export async function encodePhoto(uri, format, shrink) {
  const context = ImageManipulator.manipulate(uri);
  const images = [];
  try {
    // Its size is taken once it is upright: a picker may report the sides swapped.
    images.push(await context.renderAsync());
    const { width, height } = images[0];
    const scale = scaleFor(width, height) * shrink;
    if (scale < 1) images.push(await context.resize({ width: Math.round(width * scale) }).renderAsync());
    return (await images.at(-1).saveAsync({ format, compress: QUALITY })).uri;
  } finally {
    [context, ...images].forEach((resource) => resource.release());
  }
}
