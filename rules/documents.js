// The files of one sending. Each check returns an error code, or null.

export const MAX_DOCUMENTS_PER_SENDING = 5;
export const MAX_DOCUMENT_BYTES = 10_485_760;
export const DOCUMENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];

const JPEG_START = '\xff\xd8\xff';
const PNG_START = '\x89PNG\r\n\x1a\n';
const PDF_HEADER = '%PDF-';
/** Invoicing sites send blank lines or warnings ahead of a PDF, and viewers look this far for its header. */
const MAX_BYTES_BEFORE_PDF = 1024;

export const FILE_HEAD_BYTES = MAX_BYTES_BEFORE_PDF + PDF_HEADER.length;

/** One of DOCUMENT_TYPES, or null, from a Uint8Array that holds at least the file's first FILE_HEAD_BYTES. */
export function fileTypeOf(head) {
  const text = String.fromCharCode(...head.subarray(0, FILE_HEAD_BYTES));
  if (text.startsWith(JPEG_START)) return 'image/jpeg';
  if (text.startsWith(PNG_START)) return 'image/png';
  return text.includes(PDF_HEADER) ? 'application/pdf' : null;
}

/** `mimeType` is judged from the content, never from the name. */
export function checkDocument({ mimeType, sizeBytes }) {
  if (sizeBytes === 0) return 'file_empty';
  if (sizeBytes > MAX_DOCUMENT_BYTES) return 'file_too_large';
  return DOCUMENT_TYPES.includes(mimeType) ? null : 'file_type';
}

export function checkDocumentCount(count) {
  if (count < 1) return 'no_documents';
  return count > MAX_DOCUMENTS_PER_SENDING ? 'too_many_documents' : null;
}
