// Uploads wait on disk, and only a few are in memory at once, each of a different holder. So neither a slow sender
// nor a pile of files delays anyone else.
// The usual upload, one small file, skips the disk and the queue while the server is not crowded.
import { MAX_DOCUMENT_BYTES } from '@beneficiary/rules';
import { Problem, busy, fieldProblem, invalid } from './errors.js';
import { createFairQueue } from './fairQueue.js';
import { tempFileInMemory, tempFileOnDisk } from './tempFiles.js';

const MAX_OPEN_UPLOADS = 200;
export const MAX_OPEN_UPLOADS_OF_HOLDER = 50;
const UPLOADS_IN_MEMORY = 3;
const MAX_SMALL_BYTES = 1024 * 1024;
const UNCROWDED_UPLOADS = 24;
const MAX_SILENCE_MS = 60_000;

const FILE_FAULTS = {
  file_empty: 'is empty',
  file_too_large: 'is larger than 10 MB',
  file_type: 'is not a PDF, JPEG or PNG',
  file_damaged: 'is damaged',
  pdf_locked: 'needs a password to open',
};

export const fileProblem = (code, { field, fileName }) =>
  fieldProblem(code === 'file_too_large' ? 413 : 422, code, field, `${fileName} ${FILE_FAULTS[code]}`);

const countProblem = (code) => invalid([{ field: 'documents', code }]);

async function spoolFiles(request, maxFiles, newTempFile) {
  const files = [];
  const limits = { fileSize: MAX_DOCUMENT_BYTES, files: maxFiles + 1, fields: 10, fieldSize: 1024 };
  for await (const part of request.files({ limits, throwFileSizeLimit: false })) {
    if (files.length === maxFiles) throw countProblem('too_many_documents');
    const file = { field: part.fieldname, fileName: part.filename || 'document' };
    const tempFile = await newTempFile();
    part.file.once('limit', () => part.file.destroy(fileProblem('file_too_large', file)));
    if (part.file.truncated) throw fileProblem('file_too_large', file);
    for await (const chunk of part.file) await tempFile.append(chunk);
    files.push({ ...file, read: tempFile.read });
  }
  if (files.length === 0) throw countProblem('no_documents');
  return files;
}

function toUploadProblem(error) {
  if (error instanceof Problem) return error;
  if (error.syscall && error.code !== 'ECONNRESET') return busy(error);
  if (error.code === 'FST_FILES_LIMIT') return countProblem('too_many_documents');
  return invalid([{ field: 'documents', code: 'invalid' }], 'The body is not whole multipart/form-data');
}

/** Drops a sender that goes silent, which would otherwise keep its place for as long as it liked. */
async function spoolInTime(request, maxFiles, newTempFile, silenceMs) {
  const { raw } = request;
  try {
    // The parser would wait for ever on a sender that has already disconnected.
    if (raw.destroyed) throw new Error('The sender has gone');
    raw.socket.setTimeout(silenceMs);
    return await spoolFiles(request, maxFiles, newTempFile);
  } catch (error) {
    // A sender reads the refusal only once it has finished sending, so the rest is taken and dropped.
    raw.unpipe().resume();
    throw toUploadProblem(error);
  } finally {
    raw.socket?.setTimeout(0);
  }
}

export function createUploads({ maxOpen = MAX_OPEN_UPLOADS, silenceMs = MAX_SILENCE_MS } = {}) {
  const inMemory = createFairQueue(UPLOADS_IN_MEMORY);
  const underWay = new Set();

  function assertRoomFor({ holder }) {
    if (underWay.size >= maxOpen) throw busy();
    const own = [...underWay].filter((other) => other.holder.id === holder.id);
    if (own.length >= MAX_OPEN_UPLOADS_OF_HOLDER) {
      throw new Problem(429, 'rate_limited', 'Too many uploads at once');
    }
  }

  /**
   * Takes in a holder's 1 to `maxFiles` files. When memory allows, calls `work` with `[{ field, fileName, read() }]`
   * and `{ owner, signal }`, whose signal aborts when the sender has gone.
   */
  async function receive(request, maxFiles, work) {
    assertRoomFor(request);
    underWay.add(request);
    const length = Number(request.headers['content-length']);
    const isSmall = length <= MAX_SMALL_BYTES && underWay.size <= UNCROWDED_UPLOADS;
    const tempFiles = [];
    async function newTempFile() {
      tempFiles.push(isSmall && tempFiles.length === 0 ? tempFileInMemory(length) : await tempFileOnDisk());
      return tempFiles.at(-1);
    }
    // Not `request.signal`, which aborts as soon as the body has been read.
    const sender = new AbortController();
    const { socket } = request.raw;
    const onGone = () =>
      sender.abort(invalid([{ field: 'documents', code: 'invalid' }], 'The sender has gone'));
    socket.once('close', onGone);
    const caller = { owner: request.holder.id, signal: sender.signal };
    try {
      const files = await spoolInTime(request, maxFiles, newTempFile, silenceMs);
      return await (isSmall ? work(files, caller) : inMemory(() => work(files, caller), caller));
    } finally {
      socket.off('close', onGone);
      underWay.delete(request);
      await Promise.all(tempFiles.map((tempFile) => tempFile.close()));
    }
  }

  return { receive };
}

/** For a route's `config.documentedBody`. */
export const filesBody = (description) => ({
  consumes: ['multipart/form-data'],
  body: { type: 'object', description, additionalProperties: { type: 'string', format: 'binary' } },
});
