// A staged draft holds a request's fields and files until it is submitted. It is in no list and blocks nothing.
import { invoiceKey, isSameRequest, tidyRefundRequest } from '@beneficiary/rules';
import { Problem, notFound } from '../../shared/errors.js';
import { assertAttemptOpen } from './attempts.js';
import { writeClaimedLines } from './lines.js';
import { readRefund } from './queries.js';
import { assertSendable } from './sendable.js';
import { findRefund, lockRefund, wrongState } from './states.js';

const STAGED_DRAFT_MS = 7 * 86_400_000;
export const MAX_STAGED_DRAFTS = 100;

const STAGE = `
  insert into refunds as r (id, household_id, member_id, care_date, provider_tax_id, invoice_number, invoice_key,
    amount_claimed_cents, replaces_id, attempt_id, created_at, updated_at, state)
  select $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $11, 'draft'
  where (select count(*) from refunds where household_id = $2 and state = 'draft' and id <> $1) < ${MAX_STAGED_DRAFTS}
  on conflict (id) do update set member_id = $3, care_date = $4, provider_tax_id = $5, invoice_number = $6,
    invoice_key = $7, amount_claimed_cents = $8, replaces_id = $9, attempt_id = $10, created_at = $11, updated_at = $11
  where r.state = 'draft' and r.household_id = $2 and array_position(r.closed_attempt_ids, $10) is null
  returning id`;

/** True for a repeat of a request that was sent. Throws if the id was sent with other fields, or the attempt is closed. */
async function repeatsSent(db, { householdId }, request) {
  const stored = await findRefund(db, householdId, request.id);
  if (!stored) return false;
  if (stored.state === 'draft') {
    assertAttemptOpen(stored, request.attemptId);
    return false;
  }
  if (isSameRequest(request, await readRefund(db, householdId, request.id))) return true;
  throw new Problem(409, 'already_sent', 'This request was already sent, and cannot be changed');
}

/** Resolves to whether the draft was written. */
const writeDraft = (db, holder, request, at) =>
  db.transaction(async (tx) => {
    const written = await tx.query(STAGE, [
      request.id,
      holder.householdId,
      request.beneficiaryId,
      request.careDate,
      request.providerTaxId,
      request.invoiceNumber,
      invoiceKey(request.invoiceNumber),
      request.amountClaimedCents,
      request.replacesId ?? null,
      request.attemptId ?? null,
      at,
    ]);
    if (written.length > 0) await writeClaimedLines(tx, request);
    return written.length > 0;
  });

async function whyNotStaged(db, id) {
  const taken = await db.query('select id from refunds where id = $1', [id]);
  if (taken.length > 0) return notFound();
  return new Problem(429, 'rate_limited', `The household has ${MAX_STAGED_DRAFTS} unfinished sendings`);
}

export async function stageRefund({ db, clock }, holder, typed) {
  const request = tidyRefundRequest(typed);
  // Before the checks, since a sent request stays good when its date has grown too old to send.
  if (await repeatsSent(db, holder, request)) return;
  await assertSendable(db, holder, request, clock.today());
  if (await writeDraft(db, holder, request, clock.instant())) return;
  if (!(await repeatsSent(db, holder, request))) throw await whyNotStaged(db, request.id);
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
