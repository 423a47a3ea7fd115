// A file's type, by its first bytes. Pickers and names lie: an iPhone's HEIC is often called a JPEG.
export const PDF = 'application/pdf';
export const JPEG = 'image/jpeg';
export const PNG = 'image/png';

const TYPES = {
  [PDF]: { extension: 'pdf', signature: [0x25, 0x50, 0x44, 0x46] },
  [JPEG]: { extension: 'jpg', signature: [0xff, 0xd8, 0xff] },
  [PNG]: { extension: 'png', signature: [0x89, 0x50, 0x4e, 0x47] },
};

const PNG_COLOUR_TYPE_AT = 25;
const FIRST_COLOUR_TYPE_WITH_ALPHA = 3;
export const HEAD_LENGTH = PNG_COLOUR_TYPE_AT + 1;

export const typeOf = (head) =>
  Object.keys(TYPES).find((type) => TYPES[type].signature.every((byte, at) => head[at] === byte)) ?? null;

export const mayBeTransparent = (head) =>
  typeOf(head) === PNG && head[PNG_COLOUR_TYPE_AT] >= FIRST_COLOUR_TYPE_WITH_ALPHA;

export const storedName = ({ id, mimeType }) => `${id}.${TYPES[mimeType].extension}`;

/** The name as it was picked, ending as its content requires. */
export const nameFor = (name, mimeType) =>
  `${name.replace(/\.(pdf|jpe?g|png|hei[cf]|webp|gif|avif)$/i, '')}.${TYPES[mimeType].extension}`;
