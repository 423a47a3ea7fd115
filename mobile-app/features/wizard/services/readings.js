// What the invoice codes in a draft's files say, compared with the draft's fields.
import { invoiceKey, tidyTaxId } from '@beneficiary/rules';
import { amountTextOf, draftRequest } from '../../drafts';

export const usableFiles = (files) => files.filter(({ invoice }) => invoice?.usable);

export const buyerOf = ({ buyerTaxId }, members) =>
  members.find(({ taxId }) => Boolean(taxId) && taxId === buyerTaxId);

const fieldsOf = (invoice, members) => ({
  beneficiaryId: buyerOf(invoice, members)?.id,
  careDate: invoice.date,
  providerTaxId: invoice.providerTaxId,
  invoiceNumber: invoice.invoiceNumber,
  amountText: amountTextOf(invoice.totalCents),
});

const where = (fields, matches) =>
  Object.fromEntries(Object.entries(fields).filter(([field, value]) => matches(field, value)));

/** The fields that a reading fills: only empty ones, so that nothing typed is ever replaced. */
export const fillFrom = (invoice, draft, members) =>
  invoice?.usable ? where(fieldsOf(invoice, members), (field, value) => value && !draft[field]?.trim()) : {};

/** Empties the fields that a file filled, unless the user has changed them since. */
export const unfill = ({ filled = {} }, draft) =>
  Object.fromEntries(
    Object.keys(where(filled, (field, value) => draft[field] === value)).map((field) => [
      field,
      ['beneficiaryId', 'careDate'].includes(field) ? null : '',
    ]),
  );

const AGREES = {
  beneficiaryId: (read, draft) => read.beneficiaryId === draft.beneficiaryId,
  careDate: (read, draft) => read.careDate === draft.careDate,
  providerTaxId: (read, draft) => read.providerTaxId === tidyTaxId(draft.providerTaxId),
  invoiceNumber: (read, draft) => invoiceKey(read.invoiceNumber) === invoiceKey(draft.invoiceNumber),
  amountText: (read, draft) =>
    draftRequest(read).amountClaimedCents === draftRequest(draft).amountClaimedCents,
};

/** `[{ field, value, file }]` for each field that no file agrees with. An invoice and its receipt may differ. */
export function disagreements(draft, members) {
  const readings = usableFiles(draft.files).map((file) => ({ file, read: fieldsOf(file.invoice, members) }));
  return Object.entries(AGREES).flatMap(([field, agrees]) => {
    const saying = readings.filter(({ read }) => read[field]);
    if (saying.length === 0 || saying.some(({ read }) => agrees(read, draft))) return [];
    return { field, value: saying[0].read[field], file: saying[0].file };
  });
}
