import { DOCUMENT_TYPES } from '@beneficiary/rules';
import { notFound } from '../../shared/errors.js';
import { attachmentHeader } from '../../shared/fileNames.js';
import { object, uuid } from '../../shared/schemas.js';
import { openDocument } from './contents.js';

const bytes = { schema: { type: 'string', format: 'binary' } };

/** The options of a route that sends a file of request `id`, if `mayRead(request)` resolves to something. */
export const downloadRoute = (context, access, mayRead, otherParams) => ({
  config: { access, audited: true },
  schema: {
    summary: "A request's file, as an attachment",
    params: object({ ...otherParams, id: uuid, documentId: uuid }),
    response: {
      200: {
        description: 'The file',
        content: Object.fromEntries(DOCUMENT_TYPES.map((type) => [type, bytes])),
      },
    },
  },
  async handler(request, reply) {
    if (!(await mayRead(request))) throw notFound();
    const document = await openDocument(context, request.params.id, request.params.documentId);
    reply.type(document.mimeType).headers({
      'content-length': document.sizeBytes,
      'content-disposition': attachmentHeader(document),
    });
    return document.content;
  },
});
