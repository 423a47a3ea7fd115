import { checkDocumentCount, fieldErrors } from '@beneficiary/rules';
import { holderActor } from '../../shared/actors.js';
import { assertValid, fieldProblem } from '../../shared/errors.js';
import { assertSendable, duplicateInvoice } from './sendable.js';
import { enterState, lockRefund } from './states.js';

const KEEP_ONLY = `
  with dropped as (delete from documents where refund_id = $1 and id <> all ($2::uuid[]))
  select id from documents where refund_id = $1 and id = any ($2::uuid[])`;

async function keepOnlyDocuments(tx, refundId, documentIds) {
  const wanted = [...new Set(documentIds.map((id) => id.toLowerCase()))];
  assertValid(fieldErrors({ documents: checkDocumentCount(wanted.length) }));
  const stored = (await tx.query(KEEP_ONLY, [refundId, wanted])).map(({ id }) => id);
  assertValid(
    wanted.filter((id) => !stored.includes(id)).map((field) => ({ field, code: 'document_missing' })),
  );
}

/** Sends a staged draft with exactly these files. A repeat changes nothing. */
export async function submitRefund({ db, clock }, holder, id, documentIds) {
  try {
    await db.transaction(async (tx) => {
      const refund = await lockRefund(tx, holder.householdId, id);
      if (refund.state !== 'draft') return;
      const iban = await assertSendable(tx, holder, refund, clock.today());
      await keepOnlyDocuments(tx, id, documentIds);
      if (!iban) throw fieldProblem(422, 'no_iban', 'iban', 'Neither the member nor the holder has an IBAN');
      await enterState(tx, id, { to: 'submitted', at: clock.instant(), actor: holderActor(holder), iban });
    });
  } catch (error) {
    // Two drafts of one invoice, submitted at once, both pass the check; the index lets one through.
    throw error.constraint === 'refunds_one_per_invoice' ? duplicateInvoice() : error;
  }
}
