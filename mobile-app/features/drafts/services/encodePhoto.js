// Re-encoding a photo rotates it upright and drops its metadata, location included.
import { ImageManipulator } from 'expo-image-manipulator';

// The QR code on a full page can be read down to 1,200 pixels.
const LONG_SIDE = 2000;
const QUALITY = 0.8;

/** `format` is `jpeg` or `png`. Resolves to the new copy's URI, and rejects if the source is no image. */
export async function encodePhoto(uri, format) {
  const context = ImageManipulator.manipulate(uri);
  const images = [];
  try {
    // Its size is taken once it is upright: a picker may report the sides swapped.
    images.push(await context.renderAsync());
    const { width, height } = images[0];
    if (Math.max(width, height) > LONG_SIDE) {
      const side = width > height ? { width: LONG_SIDE } : { height: LONG_SIDE };
      images.push(await context.resize(side).renderAsync());
    }
    return (await images.at(-1).saveAsync({ format, compress: QUALITY })).uri;
  } finally {
    [context, ...images].forEach((resource) => resource.release());
  }
}
