// The back office's side of a request.
import {
  PENDING_STATES,
  approvedAmount,
  estimateRefund,
  formatEuros,
  validateDecision,
  yearOf,
} from '@beneficiary/rules';
import { operatorActor } from '../../shared/actors.js';
import { assertValid, fieldProblem } from '../../shared/errors.js';
import { lockMemberUsage, usageForCare } from '../limits/index.js';
import { findCareType } from '../tariff/index.js';
import { checkInvoice } from './invoiceChecks.js';
import { readRefund } from './queries.js';
import { BACK_OFFICE } from './rows.js';
import { assertTransition, enterState, lockRefund } from './states.js';

async function assess(db, refund, quantity) {
  const { householdId, beneficiaryId, careTypeCode, amountClaimedCents: priceCents } = refund;
  const year = yearOf(refund.careDate);
  const careType = await findCareType(db, careTypeCode, year);
  const usage = await usageForCare(db, { householdId, beneficiaryId, year, careType });
  return { careType, usage, estimate: estimateRefund({ priceCents, careType, usage, quantity }) };
}

function approvalProblem(code, { tariffCents, payableCents, formulaCents, actsLeft }, quantity) {
  if (code === 'amount_above_tariff') {
    const title = `The tariff allows at most ${formatEuros(tariffCents)} for a quantity of ${quantity}`;
    return fieldProblem(422, code, 'amountRefundedCents', title);
  }
  return formulaCents < tariffCents
    ? fieldProblem(409, code, 'quantity', `Acts left within the limits: ${actsLeft}`)
    : fieldProblem(409, code, 'amountRefundedCents', `The limits leave ${formatEuros(payableCents)} to pay`);
}

async function approve(tx, refund, decision) {
  const quantity = decision.quantity ?? 1;
  await lockMemberUsage(tx, refund.beneficiaryId);
  const { estimate } = await assess(tx, refund, quantity);
  const { cents, error } = approvedAmount(estimate, decision.amountRefundedCents);
  if (error) throw approvalProblem(error, estimate, quantity);
  return { quantity, amountRefundedCents: cents };
}

/** What a decision fixes on the request. Fields meant for another decision are ignored. */
function outcomeOf(tx, refund, decision) {
  if (decision.to === 'approved') return approve(tx, refund, decision);
  if (decision.to !== 'rejected') return {};
  return { rejectionReason: decision.rejectionReason.trim(), resendable: decision.resendable };
}

export const decideRefund = ({ db, clock }, operator, id, decision) =>
  db.transaction(async (tx) => {
    const refund = await lockRefund(tx, BACK_OFFICE, id);
    assertTransition(refund, decision.to, 'operator');
    assertValid(validateDecision(decision, refund));
    await enterState(tx, id, {
      ...(await outcomeOf(tx, refund, decision)),
      to: decision.to,
      at: clock.instant(),
      actor: operatorActor(operator),
      message: decision.message?.trim() || null,
    });
  });

const MEMBER = `
  select id, role, active, full_name as "fullName", beneficiary_number as "beneficiaryNumber",
    birth_date as "birthDate", card_valid_until as "cardValidUntil", tax_id as "taxId"
  from members where id = $1`;

/** A request with what a decision needs. Once decided it has no estimate, being itself part of what is used. */
export async function readForDecision(db, id) {
  const refund = await readRefund(db, BACK_OFFICE, id);
  const [[member], { careType, usage, estimate }, { duplicate, similar }] = await Promise.all([
    db.query(MEMBER, [refund.beneficiaryId]),
    assess(db, refund, 1),
    checkInvoice(db, refund.householdId, refund),
  ]);
  return {
    ...refund,
    member,
    careType,
    limits: usage,
    estimate: PENDING_STATES.includes(refund.state) ? estimate : null,
    similar: duplicate ? [duplicate, ...similar] : similar,
  };
}
