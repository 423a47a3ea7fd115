import { formatEuros, formatPlainAmount, formatRate } from '@beneficiary/rules';
import { printFacts, printLine, printTable } from '../output.js';

const euros = (cents) => (cents === null ? null : formatEuros(cents));
const plain = (cents) => (cents === null ? null : formatPlainAmount(cents));

const DECIDED_BY = {
  rate: 'the rate',
  cap: 'the cap per act',
  care_type_quantity: "the care type's quantity limit",
  category_quantity: "the category's quantity limit",
  category_money: 'the money left in the category',
  not_covered: 'a limit of 0: not covered',
};

const LIST_COLUMNS = {
  Id: ({ id }) => id,
  State: ({ state }) => state,
  Member: ({ beneficiaryName }) => beneficiaryName,
  Care: ({ careTypeCode }) => careTypeCode,
  Date: ({ careDate }) => careDate,
  Invoice: ({ invoiceNumber }) => invoiceNumber,
  Claimed: ({ amountClaimedCents }) => plain(amountClaimedCents),
  Refund: ({ amountRefundedCents }) => plain(amountRefundedCents),
};

export function printRefundList(refunds, { state }) {
  if (state !== 'approved') return printTable(refunds, LIST_COLUMNS, 'No requests.');
  const { Id, Member, Refund } = LIST_COLUMNS;
  const totalCents = refunds.reduce((sum, { amountRefundedCents }) => sum + amountRefundedCents, 0);
  printTable(refunds, { Id, Member, IBAN: ({ iban }) => iban, Refund }, 'No requests.');
  printLine(`To pay: ${euros(totalCents)}`);
}

export function printOutcome({ id, state, amountRefundedCents, iban }) {
  const payment = amountRefundedCents === null ? '' : `: ${euros(amountRefundedCents)} to ${iban}`;
  printLine(`${id} is now ${state}${payment}`);
}

const leftOf = (left, limit, format = String) =>
  limit === null ? 'no limit' : `${format(left)} of ${format(limit)} left`;

function printTariffAndLimits({ careType, estimate, limits }) {
  const own = limits.careTypes.find(({ code }) => code === careType.code);
  printFacts({
    Tariff: `${formatRate(careType.refundRate)}, up to ${euros(careType.capPerActCents)} an act`,
    Estimate:
      estimate && `${euros(estimate.payableCents)} for one act, decided by ${DECIDED_BY[estimate.decidedBy]}`,
    [`${limits.category} ${limits.year}, acts`]: leftOf(limits.remainingQty, limits.limitQty),
    [`${limits.category} ${limits.year}, money`]: leftOf(limits.remainingCents, limits.limitCents, euros),
    [`${careType.code}, acts`]: `${own.usedQty} used, ${own.limitQty === null ? 'no limit' : `limit ${own.limitQty}`}`,
    'Pending in the category': `${limits.pendingQty}, claiming ${euros(limits.pendingCents)}`,
  });
}

function printSection(title, items, columns) {
  printLine();
  printLine(title);
  printTable(items, columns);
}

export function printRefund(refund) {
  const { member } = refund;
  printFacts({
    Id: refund.id,
    State: refund.state,
    Member: `${member.fullName}, no. ${member.beneficiaryNumber}${member.active ? '' : ' (retired)'}`,
    'Born on': member.birthDate,
    'Tax number': member.taxId,
    'Card valid until': member.cardValidUntil,
    Care: `${refund.careTypeName} (${refund.careTypeCode}) × ${refund.quantity}, on ${refund.careDate}`,
    Invoice: `${refund.invoiceNumber}, from ${refund.providerTaxId}`,
    Claimed: euros(refund.amountClaimedCents),
    Refund: euros(refund.amountRefundedCents),
    IBAN: refund.iban,
    Rejected:
      refund.rejectionReason && refund.rejectionReason + (refund.resendable ? ' (may be sent again)' : ''),
  });
  printLine();
  printTariffAndLimits(refund);
  printSection('Timeline', refund.timeline, {
    When: ({ at }) => at,
    State: ({ state }) => state,
    By: ({ actor }) => actor,
    Message: ({ message }) => message,
  });
  printSection('Files', refund.documents, {
    Name: ({ fileName, savedAs }) => savedAs ?? fileName,
    Type: ({ mimeType }) => mimeType,
    Bytes: ({ sizeBytes }) => sizeBytes,
  });
  printSection('Similar requests', refund.similar, LIST_COLUMNS);
}
