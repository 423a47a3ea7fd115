// What an operator must look at before approving a request.
import { isSameInvoice } from './invoices.js';
import { tightest } from './periods.js';

export const FLAGS = [
  'invoice_differs',
  'not_an_invoice',
  'buyer_differs',
  'claimed_elsewhere',
  'document_missing',
  'payee_retired',
];

const codesOf = (request, invoices) => invoices.filter((invoice) => isSameInvoice(invoice, request));

/** The invoice's total, if a code in the files of any request for it gives one. */
export const invoiceTotal = (request, others) =>
  tightest(
    ...codesOf(
      request,
      [request, ...others].flatMap(({ invoices }) => invoices),
    ).map(({ totalCents }) => totalCents),
  );

/**
 * `request` has its `householdId`, the `invoices` read in its files, `missingEvidence` and `payeeRetired`. `rivals` are the
 * other requests for its invoice that are not rejected, likewise. `householdTaxIds` are its household's.
 * `invoiceTotalCents` is given where more than the rivals' files are known.
 */
export function flagsOf(
  request,
  { rivals, invoiceTotalCents = invoiceTotal(request, rivals), householdTaxIds },
) {
  const codes = codesOf(request, request.invoices);
  const hasTotal = invoiceTotalCents !== null;
  const raised = {
    invoice_differs: request.invoices.length > 0 && codes.length === 0,
    not_an_invoice: codes.some(({ usable }) => !usable),
    buyer_differs: codes.some(({ buyerTaxId }) => buyerTaxId && !householdTaxIds.includes(buyerTaxId)),
    claimed_elsewhere: rivals.some(({ householdId }) => householdId !== request.householdId || !hasTotal),
    document_missing: request.missingEvidence.length > 0,
    payee_retired: request.payeeRetired,
  };
  return FLAGS.filter((flag) => raised[flag]);
}
