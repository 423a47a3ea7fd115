import { DOCUMENT_TYPES } from '@beneficiary/rules';
import { attachmentHeader } from '../../../shared/fileNames.js';
import { object, uuid } from '../../../shared/schemas.js';
import { openDocument } from '../downloads.js';

const bytes = { schema: { type: 'string', format: 'binary' } };

/** The options of a route that sends a document from the scope that `scopeOf(request)` gives. */
export const downloadRoute = (db, access, scopeOf) => ({
  config: { access, audited: true },
  schema: {
    summary: "A request's file, as an attachment",
    params: object({ id: uuid, documentId: uuid }),
    response: {
      200: {
        description: 'The file',
        content: Object.fromEntries(DOCUMENT_TYPES.map((type) => [type, bytes])),
      },
    },
  },
  async handler(request, reply) {
    const document = await openDocument(db, scopeOf(request), request.params.id, request.params.documentId);
    reply.type(document.mimeType).headers({
      'content-length': document.sizeBytes,
      'content-disposition': attachmentHeader(document),
    });
    return document.content;
  },
});
