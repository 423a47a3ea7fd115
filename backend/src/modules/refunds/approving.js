// What an approval, or its correction, may pay.
import {
  areSameLines,
  assessApproval,
  claimedLines,
  formatEuros,
  invoiceKey,
  linesToApprove,
  sumOf,
} from '@beneficiary/rules';
import { Problem, busy, fieldProblem, invalid } from '../../shared/errors.js';
import { lockMemberUsage, usageForRequest } from '../limits/index.js';
import { currentTariff } from '../tariff/index.js';
import { findFlags } from './flags.js';
import { readLines, writeApprovedLines } from './lines.js';

const lockInvoice = (tx, { providerTaxId, invoiceNumber }) =>
  tx.query('select pg_advisory_xact_lock(hashtext($1), hashtext($2))', [
    providerTaxId,
    invoiceKey(invoiceNumber),
  ]);

function refusal({ errors, estimate }) {
  const [{ field, code }] = errors;
  const line = estimate?.lineItems[Number(field.split('.')[1] ?? 0)];
  const titles = {
    needs_one_line: () => 'Give each line its own quantity and amount, in lineItems',
    amount_above_claimed: () => 'That is more than was claimed',
    amount_above_tariff: () =>
      `The tariff allows at most ${formatEuros(line.tariffCents)} for ${line.quantity} × ${line.careTypeCode}`,
    limit_exceeded: () =>
      `The limits leave ${formatEuros(line.allowedCents)} to pay for ${line.careTypeCode}`,
    required: () =>
      field === 'message' ? 'Paying less than the most allowed needs a message that says why' : undefined,
  };
  const title = titles[code]?.();
  return code === 'limit_exceeded' ? fieldProblem(409, code, field, title) : invalid(errors, title);
}

function assertChecked(flags, checked) {
  const unchecked = flags.filter((flag) => !checked.includes(flag));
  if (unchecked.length === 0) return;
  throw new Problem(
    409,
    'flags_unchecked',
    `Check these flags, and name them as checked: ${unchecked.join(', ')}`,
    {
      errors: unchecked.map((code) => ({ field: 'checked', code })),
    },
  );
}

function assertWithinInvoice({ lineItems }, { invoiceTotalCents, approvedElsewhereCents }) {
  const leftCents = Math.max(0, invoiceTotalCents - approvedElsewhereCents);
  if (invoiceTotalCents === null || sumOf(lineItems, 'claimedCents') <= leftCents) return;
  const total = `The invoice's code gives a total of ${formatEuros(invoiceTotalCents)}`;
  const advice =
    leftCents > 0
      ? `Restate the lines within ${formatEuros(leftCents)}`
      : 'Other requests have had all of it';
  throw fieldProblem(409, 'invoice_exhausted', 'lineItems', `${total}. ${advice}`);
}

/**
 * Writes a locked request's approved lines, and resolves to the columns that follow from them. Its files must have
 * been read. The locks are always taken in one order (request, member, invoice), so approvals cannot deadlock.
 */
export async function approveLines(tx, clock, locked, approval) {
  await lockMemberUsage(tx, locked.beneficiaryId);
  await lockInvoice(tx, locked);
  const refund = { ...locked, ...(await readLines(tx, locked.id)) };

  const findings = (await findFlags(tx, [refund.id])).get(refund.id);
  // The holder added a file after the others were read.
  if (!findings.filesRead) throw busy();
  const checked = [...refund.checkedFlags, ...(approval.checked ?? [])];
  assertChecked(findings.flags, checked);

  const tariff = await currentTariff(tx);
  const lineItems = linesToApprove(refund, approval);
  // As pending, so that a correction has the room that the approval took.
  const undecided = { ...refund, lineItems, state: 'under_review' };
  const usage = await usageForRequest({ db: tx, clock }, undecided, tariff);
  const assessment = assessApproval(refund, approval, { tariff, usage });
  if (assessment.errors.length > 0) throw refusal(assessment);
  assertWithinInvoice(assessment.estimate, findings);

  await writeApprovedLines(tx, refund.id, assessment.estimate);
  const claimed = claimedLines(refund);
  return {
    amount_refunded_cents: assessment.estimate.payableCents,
    claimed_lines: areSameLines(claimed, lineItems) ? null : JSON.stringify(claimed),
    // Only flags that are raised: one named in advance has not been looked at.
    checked_flags: findings.flags,
  };
}
