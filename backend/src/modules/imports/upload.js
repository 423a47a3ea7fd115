import { Problem } from '../../shared/errors.js';

const MAX_FILE_BYTES = 1024 ** 3;
const MAX_SILENCE_MS = 60_000;
const MAX_UPLOAD_MS = 30 * 60_000;

const tooLarge = () =>
  new Problem(413, 'file_too_large', 'The file is larger than 1 GB. Import it in parts.');
const cutShort = () =>
  new Problem(422, 'upload_incomplete', 'Nothing was imported. The upload was cut short.');

export function refuseDeclaredExcess(incoming) {
  if (Number(incoming.headers['content-length']) > MAX_FILE_BYTES) throw tooLarge();
}

/** A request's body, within bounds of size and time. A sender that stalls or dawdles is cut off. */
export async function* boundedBody(incoming) {
  const cutOff = () => incoming.destroy();
  const silence = setTimeout(cutOff, MAX_SILENCE_MS);
  const deadline = setTimeout(cutOff, MAX_UPLOAD_MS);
  let size = 0;
  try {
    for await (const chunk of incoming.iterator({ destroyOnReturn: false })) {
      size += chunk.length;
      if (size > MAX_FILE_BYTES) break;
      silence.refresh();
      yield chunk;
    }
  } catch {
    throw cutShort();
  } finally {
    clearTimeout(silence);
    clearTimeout(deadline);
  }
  if (size > MAX_FILE_BYTES) throw tooLarge();
}
