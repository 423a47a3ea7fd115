// What the back office may approve. An approval has `lineItems`, or `quantity` and `amountRefundedCents` for a request
// of one line, or none of them; and a `message`.
import { estimateRefund } from './estimate.js';
import { checkLineItems, claimOfLine, lineField } from './lineItems.js';
import { sumOf } from './money.js';
import { fieldErrors } from './text.js';

const isGiven = (value) => value !== null && value !== undefined;
const SHORT_NAMES = { quantity: 'quantity', refundedCents: 'amountRefundedCents' };

/** Whether an approval gives lines, a quantity or an amount of its own. */
export const statesAmounts = ({ lineItems, quantity, amountRefundedCents }) =>
  [lineItems, quantity, amountRefundedCents].some(isGiven);

/** The lines to approve: the request's, unless the operator restates them. */
export function linesToApprove(refund, { lineItems, quantity, amountRefundedCents }) {
  if (lineItems) return lineItems;
  const restated = { ...(isGiven(quantity) && { quantity }), refundedCents: amountRefundedCents };
  return refund.lineItems.map((line) => ({ ...claimOfLine(line), ...restated }));
}

function checkRefundedAmount({ refundedCents, claimedCents }) {
  if (refundedCents < 0) return 'amount_not_positive';
  return refundedCents > claimedCents ? 'amount_above_claimed' : null;
}

function checkForm(refund, approval, lineItems, tariff) {
  const shortField = Object.values(SHORT_NAMES).find((field) => isGiven(approval[field]));
  if (shortField && (approval.lineItems || lineItems.length > 1)) return { [shortField]: 'needs_one_line' };
  // A care type that was retired after the request was sent can still be paid.
  const isClaimed = (code) => refund.lineItems.some(({ careTypeCode }) => careTypeCode === code);
  return {
    ...checkLineItems(
      lineItems,
      (code) => isClaimed(code) || tariff.careTypeOn(code, refund.careDate)?.active,
    ),
    ...checkEachRefund(lineItems, checkRefundedAmount),
    ...(sumOf(lineItems, 'claimedCents') > refund.amountClaimedCents && {
      lineItems: 'amount_above_claimed',
    }),
  };
}

const checkEachRefund = (lines, check) =>
  Object.fromEntries(lines.map((line, index) => [lineField(index, 'refundedCents'), check(line)]));

function checkAmounts({ lineItems, payableCents }, message) {
  const firstRefund = lineField(0, 'refundedCents');
  if (payableCents === 0) {
    return { [firstRefund]: sumOf(lineItems, 'allowedCents') > 0 ? 'amount_not_positive' : 'limit_exceeded' };
  }
  return {
    ...checkEachRefund(lineItems, ({ refundedCents, tariffCents, allowedCents }) => {
      if (refundedCents > tariffCents) return 'amount_above_tariff';
      return refundedCents > allowedCents && 'limit_exceeded';
    }),
    message: lineItems.some(({ decidedBy }) => decidedBy === 'operator') && !message?.trim() && 'required',
  };
}

/** Gives `errors`, as `[{ field, code }]`, and the `estimate` to store if the lines could be worked out. */
export function assessApproval(refund, approval, { tariff, usage }) {
  const lineItems = linesToApprove(refund, approval);
  const named = (codes) =>
    fieldErrors(codes).map(({ field, code }) => ({
      field: (!approval.lineItems && SHORT_NAMES[field.split('.')[2]]) || field,
      code,
    }));
  const formErrors = named(checkForm(refund, approval, lineItems, tariff));
  if (formErrors.length > 0) return { errors: formErrors };
  const estimate = estimateRefund({ lineItems, careDate: refund.careDate }, { tariff, usage });
  return { estimate, errors: named(checkAmounts(estimate, approval.message)) };
}
