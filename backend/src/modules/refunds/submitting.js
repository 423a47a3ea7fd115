import { checkDocumentCount, fieldErrors, replacedRequest } from '@beneficiary/rules';
import { holderActor } from '../../shared/actors.js';
import { assertValid } from '../../shared/errors.js';
import { assertAttemptOpen, attemptClosed } from './attempts.js';
import { readLines } from './lines.js';
import { currentAccount } from './payee.js';
import { CLAIM_COLUMNS } from './rows.js';
import { assertSendable, duplicateInvoice } from './sendable.js';
import { lockRefund, recordStep } from './states.js';

const KEEP_ONLY = `
  with dropped as (delete from documents where refund_id = $1 and id <> all ($2::uuid[]))
  select id from documents where refund_id = $1 and id = any ($2::uuid[])`;

async function keepOnlyDocuments(tx, refundId, { documentIds, evidence }) {
  const wanted = [...new Set(documentIds)];
  const isListed = Object.values(evidence).every((id) => id === null || wanted.includes(id));
  assertValid(
    fieldErrors({ documents: checkDocumentCount(wanted.length), evidence: !isListed && 'invalid' }),
  );
  const stored = (await tx.query(KEEP_ONLY, [refundId, wanted])).map(({ id }) => id);
  assertValid(
    wanted.filter((id) => !stored.includes(id)).map((field) => ({ field, code: 'document_missing' })),
  );
}

const RESENDABLE = `
  select ${CLAIM_COLUMNS} from refunds r where household_id = $1 and resendable and replaced_by_id is null
  order by created_at desc, seq desc for no key update`;

/** Marks the rejected request that this one is sent in place of, if any → its id. */
async function replaceRejected(tx, refund) {
  const replaced = replacedRequest(refund, await tx.query(RESENDABLE, [refund.householdId]));
  if (replaced)
    await tx.query('update refunds set replaced_by_id = $2 where id = $1', [replaced.id, refund.id]);
  return replaced?.id ?? null;
}

async function submit(tx, clock, holder, id, { documentIds, evidence, attemptId }) {
  const refund = await lockRefund(tx, holder.householdId, id);
  if (refund.state !== 'draft') return;
  assertAttemptOpen(refund, attemptId);
  // The staged fields are another attempt's, which arrived late. They are not what the holder has just reviewed.
  if (attemptId && attemptId !== refund.attemptId) throw attemptClosed();

  const { lineItems } = await readLines(tx, id);
  const request = { ...refund, lineItems, careTypeCode: lineItems[0].careTypeCode };
  await assertSendable(tx, holder, request, clock.today());
  await keepOnlyDocuments(tx, id, { documentIds, evidence: evidence ?? {} });
  const at = clock.instant();
  const set = {
    ...(await currentAccount(tx, refund)),
    replaces_id: await replaceRejected(tx, refund),
    evidence: JSON.stringify(evidence ?? {}),
    created_at: at,
  };
  await recordStep(tx, [id], { state: 'submitted', at, actor: holderActor(holder), set });
}

/** Sends a staged draft with exactly the files in `documentIds`. A repeat changes nothing. */
export const submitRefund = ({ db, clock }, holder, id, submission) =>
  db
    .transaction((tx) => submit(tx, clock, holder, id, submission))
    .catch((error) => {
      // Two drafts of one invoice, submitted at once, both pass the check; the index lets one through.
      throw error.constraint === 'refunds_one_per_invoice' ? duplicateInvoice() : error;
    });
