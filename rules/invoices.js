// When two requests, or a request and a code, are about one invoice.
import { sumOf } from './money.js';
import { tidyTaxId } from './portugal/taxId.js';
import { withoutSpaces } from './text.js';

/** Two invoice numbers are the same when their keys are. */
export const invoiceKey = (invoiceNumber) => withoutSpaces(invoiceNumber).toUpperCase();

/** Each has a `providerTaxId` and an `invoiceNumber`. */
export const isSameInvoice = (first, second) =>
  tidyTaxId(first.providerTaxId) === tidyTaxId(second.providerTaxId) &&
  invoiceKey(first.invoiceNumber) === invoiceKey(second.invoiceNumber);

/** The rejected request that a new one is sent in place of: the one it names, or else one with its invoice. */
export function replacedRequest(request, earlier) {
  const open = earlier.filter(({ resendable, replacedById }) => resendable && !replacedById);
  return (
    open.find(({ id }) => id === request.replacesId) ??
    open.find((other) => other.beneficiaryId === request.beneficiaryId && isSameInvoice(request, other))
  );
}

/**
 * What the household's sent requests, newest first, say about a new one.
 *
 * - `duplicate`: the one that blocks it.
 * - `similar`: those to point out, since an invoice and its receipt have different numbers.
 * - `claimedCents`: how much of the invoice they have claimed already.
 * - `lastCareTypeCode`: the care last claimed from that provider, by that member if any.
 */
export function checkAgainstEarlier(request, sent) {
  const others = sent.filter(({ id }) => id !== request.id);
  const replaced = replacedRequest(request, others);
  const withProvider = others.filter(
    ({ providerTaxId }) => providerTaxId === tidyTaxId(request.providerTaxId),
  );
  const isOwn = ({ beneficiaryId }) => beneficiaryId === request.beneficiaryId;
  const hasNumber = (other) => isSameInvoice(request, other);
  const hasDateAndAmount = ({ careDate, amountClaimedCents }) =>
    careDate === request.careDate && amountClaimedCents === request.amountClaimedCents;

  const duplicate = withProvider.find((other) => hasNumber(other) && isOwn(other) && !other.resendable);
  const current = withProvider.filter((other) => other !== replaced && !other.replacedById);
  const sharing = current.filter((other) => hasNumber(other) && other.state !== 'rejected');
  return {
    duplicate: duplicate ?? null,
    similar: current.filter((other) => other !== duplicate && (hasNumber(other) || hasDateAndAmount(other))),
    claimedCents: sumOf(
      sharing.flatMap(({ lineItems }) => lineItems),
      'claimedCents',
    ),
    lastCareTypeCode: (withProvider.find(isOwn) ?? withProvider[0])?.careTypeCode ?? null,
  };
}
