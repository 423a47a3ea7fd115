// What follows from a file's type. Pickers and names lie, so the type always comes from the file's first bytes.
import { fileTypeOf } from '@beneficiary/rules';

export const PDF = 'application/pdf';
const EXTENSIONS = { [PDF]: 'pdf', 'image/jpeg': 'jpg', 'image/png': 'png' };

const PNG_COLOUR_TYPE_AT = 25;
const FIRST_COLOUR_TYPE_WITH_ALPHA = 3;
const HEIC = /^.{4}ftyphei/s;

/** False only for what is known to be opaque: a camera's formats, and a PNG with no clear colour. */
export function mayBeTransparent(head) {
  const [type, text] = [fileTypeOf(head), String.fromCharCode(...head)];
  if (type === 'image/png')
    return head[PNG_COLOUR_TYPE_AT] >= FIRST_COLOUR_TYPE_WITH_ALPHA || text.includes('tRNS');
  return type !== 'image/jpeg' && !HEIC.test(text);
}

export const storedName = ({ id, mimeType }) => `${id}.${EXTENSIONS[mimeType]}`;

/** The name as it was picked, ending as its content requires. */
export const nameFor = (name, mimeType) =>
  `${name.replace(/\.(pdf|jpe?g|png|hei[cf]|webp|gif|avif)$/i, '')}.${EXTENSIONS[mimeType]}`;
