// What a camera or a scanner does to a page. A picture is `{ data, width, height }`, a byte of grey a pixel.
import sharp from 'sharp';

const TABLE_GREY = 95;

export const toImage = ({ data, width, height }) => sharp(data, { raw: { width, height, channels: 1 } });

export async function toPicture(image) {
  const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

function mapPixels({ width, height }, greyAt) {
  const data = new Uint8ClampedArray(width * height);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) data[y * width + x] = greyAt(x, y);
  }
  return { data, width, height };
}

function greyBetweenPixels({ data, width, height }, x, y) {
  if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) return TABLE_GREY;
  const at = Math.floor(y) * width + Math.floor(x);
  const across = x % 1;
  const upper = data[at] + (data[at + 1] - data[at]) * across;
  const lower = data[at + width] + (data[at + width + 1] - data[at + width]) * across;
  return upper + (lower - upper) * (y % 1);
}

/**
 * The page on a table, seen through a `frame`: turned by `degrees`, in perspective by `tiltX` and `tiltY`, and at
 * `fill` of the largest size at which all of it shows.
 */
export function layOnTable(page, frame, { degrees, tiltX, tiltY, fill }) {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  const corners = [-0.5, 0.5].flatMap((u) => [-0.5, 0.5].map((v) => [u * page.width, v * page.height]));
  const depthX = tiltX / page.height;
  const depthY = tiltY / page.height;
  const reach = corners.map(([u, v]) => {
    const depth = 1 + depthX * u + depthY * v;
    const [x, y] = [(u * cos - v * sin) / depth, (u * sin + v * cos) / depth];
    return Math.max((2 * Math.abs(x)) / frame.width, (2 * Math.abs(y)) / frame.height);
  });
  const step = Math.max(...reach) / fill;
  return mapPixels(frame, (frameX, frameY) => {
    const x = (frameX - frame.width / 2) * step;
    const y = (frameY - frame.height / 2) * step;
    const u = x * cos + y * sin;
    const v = y * cos - x * sin;
    const nearness = 1 - depthX * u - depthY * v;
    return greyBetweenPixels(page, u / nearness + page.width / 2, v / nearness + page.height / 2);
  });
}

/** Ink and paper get those greys, and the light falls by `falloff` towards the bottom right, where the code is. */
export function light(picture, { ink, paper, falloff }) {
  const { data, width, height } = picture;
  return mapPixels(picture, (x, y) => {
    const lit = 1 - (falloff * (x / width + y / height)) / 2;
    return (ink + (data[y * width + x] / 255) * (paper - ink)) * lit;
  });
}

export const blur = (picture, sigma) => toPicture(toImage(picture).blur({ sigma, precision: 'float' }));

/** Bell-shaped noise with a standard deviation of `sigma` greys. */
export function addNoise(picture, sigma, random) {
  const { data, width } = picture;
  return mapPixels(
    picture,
    (x, y) => data[y * width + x] + (random() + random() + random() - 1.5) * 2 * sigma,
  );
}
