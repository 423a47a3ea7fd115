import { canTransition } from '@beneficiary/rules';
import { Problem, notFound } from '../../shared/errors.js';
import { ONE_IN_SCOPE } from './rows.js';

const FIND = `
  select id, household_id as "householdId", member_id as "beneficiaryId", state,
    care_type_code as "careTypeCode", care_date as "careDate", provider_tax_id as "providerTaxId",
    invoice_number as "invoiceNumber", amount_claimed_cents as "amountClaimedCents"
  from refunds r where ${ONE_IN_SCOPE}`;
const LOCK = `${FIND} for update`;

/** A request's own fields, or undefined. */
export const findRefund = async (db, scope, id) => (await db.query(FIND, [id, scope]))[0];

/** Every change starts here, so one request is never changed twice at once. */
export async function lockRefund(tx, scope, id) {
  const [refund] = await tx.query(LOCK, [id, scope]);
  if (!refund) throw notFound();
  return refund;
}

export const wrongState = (title) => new Problem(409, 'wrong_state', title);

export function assertTransition({ state }, to, role) {
  if (!canTransition(state, to, role))
    throw wrongState(`The ${role} cannot take a request from ${state} to ${to}`);
}

const ENTER_STATE = `
  with changed as (
    update refunds set state = $2, updated_at = $3,
      created_at = case when state = 'draft' then $3 else created_at end,
      iban = coalesce($6, iban),
      iban_household_id = case when $6 is null then iban_household_id else household_id end,
      quantity = coalesce($7, quantity),
      amount_refunded_cents = coalesce($8, amount_refunded_cents),
      rejection_reason = coalesce($9, rejection_reason),
      resendable = coalesce($10, resendable)
    where id = $1
    returning id, household_id, member_id
  )
  insert into movements (refund_id, household_id, member_id, state, at, actor, message)
  select id, household_id, member_id, $2, $3, $4, $5 from changed`;

/** The only way a state changes: one statement writes the state, its outcome, and its movement. */
export function enterState(tx, id, { to, at, actor, message, ...outcome }) {
  const { iban, quantity, amountRefundedCents, rejectionReason, resendable } = outcome;
  const values = [
    id,
    to,
    at,
    actor,
    message,
    iban,
    quantity,
    amountRefundedCents,
    rejectionReason,
    resendable,
  ];
  return tx.query(
    ENTER_STATE,
    values.map((value) => value ?? null),
  );
}
