import { holderActor } from '../../shared/actors.js';
import { invalid } from '../../shared/errors.js';
import { tidyFileName } from '../../shared/fileNames.js';
import { fileProblem } from '../../shared/uploads.js';
import { isUuid } from '../../shared/uuid.js';
import { storingDocuments } from '../documents/index.js';
import { assertAttemptOpen } from './attempts.js';
import { assertWithinQuota } from './quota.js';
import { assertTransition, recordStep, lockRefund } from './states.js';

/** Files swapped between attempts stay staged until submit; past this many, the oldest make room. */
export const MAX_STAGED_FILES = 15;

const DROP_OLDEST = `
  delete from documents where refund_id = $1 and id in (
    select id from documents where refund_id = $1 order by seq desc offset ${MAX_STAGED_FILES}
  )`;

async function inspectAll(fileReader, files, caller) {
  const documents = [];
  for (const file of files) {
    const id = file.field.toLowerCase();
    if (!isUuid(id) || documents.some((document) => document.id === id)) {
      throw invalid([{ field: 'documents', code: 'invalid' }], "Each part's name must be its own UUID");
    }
    const { mimeType, error } = await fileReader.inspect(await file.read(), caller);
    if (error) throw fileProblem(error, file);
    documents.push({ id, mimeType, fileName: tidyFileName(file.fileName), read: file.read });
  }
  return documents;
}

/**
 * Adds files to a draft, or answers Awaiting documents: all of them or none. Each is read once to be judged and
 * again to be stored, so that only one is in memory at a time.
 */
export async function attachDocuments(context, holder, refundId, files, { attemptId, caller } = {}) {
  const documents = await inspectAll(context.fileReader, files, caller);
  await storingDocuments(context, documents, async (tx, insert) => {
    const refund = await lockRefund(tx, holder.householdId, refundId);
    const stored = await tx.query('select id from documents where refund_id = $1', [refundId]);
    const added = documents.filter((document) => !stored.some(({ id }) => id === document.id));
    if (added.length === 0) return;

    assertAttemptOpen(refund, attemptId);
    const at = context.clock.instant();
    if (refund.state !== 'draft') {
      assertTransition(refund, 'under_review', 'holder');
      await recordStep(tx, [refundId], { state: 'under_review', at, actor: holderActor(holder) });
    }
    for (const document of added) await insert(refundId, document, at);
    if (refund.state === 'draft' && stored.length + added.length > MAX_STAGED_FILES) {
      await tx.query(DROP_OLDEST, [refundId]);
    }
    await assertWithinQuota(tx, context.clock, holder.householdId);
  });
}
