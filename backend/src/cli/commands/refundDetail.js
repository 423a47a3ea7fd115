// One request, with all that a decision needs.
import { formatEuros, formatRate, isSameInvoice } from '@beneficiary/rules';
import { printFacts, printLine, printTable, toMinute } from '../output.js';
import { nextSteps } from './refundAdvice.js';
import { REQUEST_COLUMNS, describeAccount, describeLine, plain } from './refundViews.js';

const euros = (cents) => (cents === null ? null : formatEuros(cents));

const DECIDED_BY = {
  rate: 'the rate',
  cap: 'the cap per act',
  care_type_quantity: "the care type's quantity limit",
  category_quantity: "the category's quantity limit",
  category_money: 'the money left in the category',
  not_covered: 'a limit of 0: not covered',
  operator: 'the operator',
};

const listOf = (items, describe) => [...new Set(items.map(describe).filter(Boolean))].join(', ');
const ownCodes = (refund) => refund.invoices.filter((invoice) => isSameInvoice(invoice, refund));
const describeInvoice = ({ invoiceNumber, providerTaxId }) => `${invoiceNumber} from ${providerTaxId}`;

const FLAG_FACTS = {
  invoice_differs: (refund) =>
    `The request names ${describeInvoice(refund)}, but its files hold ${listOf(refund.invoices, describeInvoice)}.`,
  not_an_invoice: (refund) =>
    `Its code, of type ${listOf(ownCodes(refund), ({ documentType }) => documentType)}, is a credit note, a quote or annulled.`,
  buyer_differs: (refund) =>
    `It is made out to tax number ${listOf(ownCodes(refund), ({ buyerTaxId }) => buyerTaxId)}, outside the household.`,
  claimed_elsewhere: ({ sameInvoice, invoiceTotalCents }) =>
    `The invoice is also claimed in ${listOf(sameInvoice, ({ reference, state }) => `${reference} (${state})`)}` +
    (invoiceTotalCents === null ? ', and no code gives its total.' : ', in another household.'),
  document_missing: ({ missingEvidence }) => `It was sent without the ${missingEvidence.join(' and the ')}.`,
  payee_retired: ({ reference, payeeName }) =>
    `${payeeName}, who owns the account, has left the scheme or the household. ` +
    `\`refunds correct ${reference} --account current\` takes the household's present one.`,
};

function printFlags(refund) {
  const { flags, checkedFlags } = refund;
  if (flags.length === 0) return;
  printLine('Flags');
  for (const flag of flags) {
    printLine(`  ${flag}${checkedFlags.includes(flag) ? ' (checked)' : ''}: ${FLAG_FACTS[flag](refund)}`);
  }
  printLine();
}

function describeTotal({ invoiceTotalCents, approvedElsewhereCents, amountClaimedCents }) {
  const elsewhere =
    approvedElsewhereCents > 0 ? `; ${euros(approvedElsewhereCents)} is approved elsewhere` : '';
  if (invoiceTotalCents === null) return `no code gives it${elsewhere}`;
  const leftCents = Math.max(0, invoiceTotalCents - approvedElsewhereCents);
  const excess =
    amountClaimedCents > leftCents ? `. THE CLAIM IS ABOVE the ${euros(leftCents)} left of it` : '';
  return `${euros(invoiceTotalCents)}${elsewhere}${excess}`;
}

function printSummary(refund) {
  const { member, rejectionReason } = refund;
  printFacts({
    Reference: refund.reference,
    Id: refund.id,
    State: refund.state,
    Member: `${member.fullName}, no. ${member.beneficiaryNumber}${member.active ? '' : ' (retired)'}`,
    'Born on': member.birthDate,
    'Tax number': member.taxId,
    'Card valid until': member.cardValidUntil,
    'Care date': refund.careDate,
    Invoice: describeInvoice(refund),
    'Invoice total': describeTotal(refund),
    Claimed: euros(refund.amountClaimedCents),
    Estimate: refund.estimate && euros(refund.estimate.payableCents),
    Refund: euros(refund.amountRefundedCents),
    Account: describeAccount(refund),
    'Payment run': refund.paymentRunId,
    Rejected: rejectionReason && rejectionReason + (refund.resendable ? ' (may be sent again)' : ''),
  });
}

function printSection(title, items, columns) {
  if (!items?.length) return;
  printLine();
  printLine(title);
  printTable(items, columns);
}

const CLAIM_COLUMNS = {
  Line: describeLine,
  Care: ({ careTypeName }) => careTypeName,
  Claimed: ({ claimedCents }) => plain(claimedCents),
};

function printLines({ lineItems, claimedLineItems, estimate }) {
  printSection(
    claimedLineItems ? 'Lines, as restated' : 'Lines',
    lineItems.map((line, index) => ({ ...line, ...estimate?.lineItems[index] })),
    {
      ...CLAIM_COLUMNS,
      Tariff: ({ refundRate, capPerActCents }) =>
        refundRate === null ? null : `${formatRate(refundRate)}, up to ${plain(capPerActCents)} an act`,
      Acts: ({ refundedQuantity }) => refundedQuantity,
      [estimate ? 'Estimate' : 'Refund']: ({ refundedCents }) => plain(refundedCents),
      'Decided by': ({ decidedBy }) => DECIDED_BY[decidedBy],
    },
  );
  printSection("The holder's own lines", claimedLineItems, CLAIM_COLUMNS);
}

const leftOf = (left, limit, format = String) =>
  limit === null ? 'no limit' : `${format(left)} of ${format(limit)}`;

function printLimits({ limits, categoryLimits, lineItems }) {
  const isClaimedAndLimited = ({ code, limitQty }) =>
    limitQty !== null && lineItems.some(({ careTypeCode }) => careTypeCode === code);
  const rows = categoryLimits.flatMap((usage) => [usage, ...usage.careTypes.filter(isClaimedAndLimited)]);
  printSection(`Limits in ${limits.year}`, rows, {
    For: ({ category, code }) => category ?? `  ${code}`,
    Years: ({ periodYears }) => periodYears,
    'Acts left': ({ remainingQty, limitQty }) => leftOf(remainingQty, limitQty),
    'Money left': ({ category, remainingCents, limitCents }) =>
      category && leftOf(remainingCents, limitCents, plain),
    'Acts pending': ({ pendingQty }) => pendingQty,
  });
}

export function printRefund(refund) {
  printFlags(refund);
  printSummary(refund);
  printLines(refund);
  printLimits(refund);
  printSection('Files', refund.documents, {
    Name: ({ fileName, savedAs }) => savedAs ?? fileName,
    Type: ({ mimeType }) => mimeType,
    Bytes: ({ sizeBytes }) => sizeBytes,
    'Said to hold': ({ id }) =>
      listOf(Object.entries(refund.evidence), ([kind, heldIn]) => heldIn === id && kind),
  });
  printSection('Codes read in the files', refund.invoices, {
    Invoice: describeInvoice,
    Type: ({ documentType }) => documentType,
    Date: ({ date }) => date,
    Buyer: ({ buyerTaxId }) => buyerTaxId,
    Total: ({ totalCents }) => plain(totalCents),
  });
  printSection('Other requests for this invoice', refund.sameInvoice, REQUEST_COLUMNS);
  const isListed = ({ id }) => refund.sameInvoice.some((other) => other.id === id);
  printSection(
    'Similar requests in the household',
    refund.similar.filter((other) => !isListed(other)),
    REQUEST_COLUMNS,
  );
  printSection('Timeline', refund.timeline, {
    'When (UTC)': ({ at }) => toMinute(at),
    Step: ({ state, event }) => event ?? state,
    By: ({ actor }) => actor.replace(/^holder:.*/, 'holder'),
    Message: ({ message }) => message,
  });
  const steps = nextSteps(refund);
  if (steps) for (const line of ['', steps]) printLine(line);
}
