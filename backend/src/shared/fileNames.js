import { singleSpaced } from '@beneficiary/rules';

const MAX_FILE_NAME_LENGTH = 200;

export const FILE_EXTENSIONS = { 'application/pdf': 'pdf', 'image/jpeg': 'jpg', 'image/png': 'png' };

/** React Native percent-encodes the whole name, so it leaves nothing but these. */
const WHOLLY_ENCODED = /^[\w.!~*'()%-]*$/;
/** A browser encodes only quotes and line breaks, and leaves even a percent sign as it is. */
const BROWSER_ESCAPES = /%(22|0D|0A)/g;

function decoded(name) {
  try {
    if (WHOLLY_ENCODED.test(name)) return decodeURIComponent(name).replace(/[/\\]/g, '_');
  } catch {
    // A stray percent sign, so a browser sent it.
  }
  return name.replace(BROWSER_ESCAPES, decodeURIComponent);
}

export function tidyFileName(name) {
  const characters = [...singleSpaced(decoded(name).replace(/\p{Cc}/gu, ' ')).toWellFormed()];
  return characters.slice(0, MAX_FILE_NAME_LENGTH).join('') || 'document';
}

/** The header for a download. The name ends as the content requires, so that no file opens as something else. */
export function attachmentHeader({ fileName, mimeType }) {
  const extension = `.${FILE_EXTENSIONS[mimeType]}`;
  const name = fileName.toLowerCase().endsWith(extension) ? fileName : fileName + extension;
  const encoded = encodeURIComponent(name).replace(
    /['()*]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16)}`,
  );
  return `attachment; filename="${name.replace(/[^\w .-]/g, '_')}"; filename*=UTF-8''${encoded}`;
}
