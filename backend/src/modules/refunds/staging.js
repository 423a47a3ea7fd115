// A staged draft holds a request's fields and files until it is submitted. It is in no list and blocks nothing.
import { REQUEST_FIELDS, invoiceKey, isSameRequest, tidyRefundRequest } from '@beneficiary/rules';
import { Problem, notFound } from '../../shared/errors.js';
import { assertSendable } from './sendable.js';
import { findRefund, lockRefund, wrongState } from './states.js';

const STAGED_DRAFT_MS = 7 * 86_400_000;
export const MAX_STAGED_DRAFTS = 100;

const STAGE = `
  insert into refunds as r (id, household_id, member_id, care_type_code, care_date, provider_tax_id,
    invoice_number, amount_claimed_cents, invoice_key, created_at, updated_at, state)
  select $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $10, 'draft'
  where (select count(*) from refunds where household_id = $2 and state = 'draft' and id <> $1) < ${MAX_STAGED_DRAFTS}
  on conflict (id) do update set member_id = $3, care_type_code = $4, care_date = $5, provider_tax_id = $6,
    invoice_number = $7, amount_claimed_cents = $8, invoice_key = $9, created_at = $10, updated_at = $10
  where r.state = 'draft' and r.household_id = $2
  returning id`;

/** True for a repeat of a request that was sent; throws if the id was sent with other fields. */
function repeatsSent(stored, request) {
  if (!stored || stored.state === 'draft') return false;
  if (isSameRequest(request, stored)) return true;
  throw new Problem(409, 'already_sent', 'This request was already sent, and cannot be changed');
}

async function whyNotStaged(db, id) {
  const taken = await db.query('select id from refunds where id = $1', [id]);
  if (taken.length > 0) return notFound();
  return new Problem(429, 'rate_limited', `The household has ${MAX_STAGED_DRAFTS} unfinished sendings`);
}

export async function stageRefund({ db, clock }, holder, typed) {
  const request = { ...tidyRefundRequest(typed), beneficiaryId: typed.beneficiaryId.toLowerCase() };
  const isRepeat = async () => repeatsSent(await findRefund(db, holder.householdId, request.id), request);

  // Before the checks, since a sent request stays good when its date has grown too old to send.
  if (await isRepeat()) return;
  await assertSendable(db, holder, request, clock.today());
  const staged = await db.query(STAGE, [
    request.id,
    holder.householdId,
    ...REQUEST_FIELDS.map((field) => request[field]),
    invoiceKey(request.invoiceNumber),
    clock.instant(),
  ]);
  if (staged.length === 0 && !(await isRepeat())) throw await whyNotStaged(db, request.id);
}

export const deleteDraft = (db, holder, id) =>
  db.transaction(async (tx) => {
    const { state } = await lockRefund(tx, holder.householdId, id);
    if (state !== 'draft') throw wrongState('Only a draft can be deleted');
    await tx.query('delete from refunds where id = $1', [id]);
  });

/** Deletes drafts, with their files, that were last staged over 7 days ago. Nodes may run it together. */
export const sweepStagedDrafts = ({ db, clock }) =>
  db.query(
    `delete from refunds where id in (
       select id from refunds where state = 'draft' and created_at < $1 for update skip locked
     )`,
    [new Date(clock.now() - STAGED_DRAFT_MS).toISOString()],
  );
