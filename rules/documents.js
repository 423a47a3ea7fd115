// The files of one sending. Each check returns an error code, or null.

export const MAX_DOCUMENTS_PER_SENDING = 5;
export const MAX_DOCUMENT_BYTES = 10_485_760;
export const DOCUMENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];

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
