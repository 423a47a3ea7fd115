// What the invoice codes in a draft's files say, and the fields that follow from them.
import { invoiceKey, isSameInvoice, mainInvoice, parseAmount, tidyTaxId } from '@beneficiary/rules';
import { amountTextOf, BLANK_FIELDS } from '../../drafts';

export const usableFiles = (files) => files.filter(({ invoice }) => invoice?.usable);
export const invoicesIn = (files) => usableFiles(files).map(({ invoice }) => invoice);

/** A draft has one invoice, perhaps with its receipt. Null until one is read. */
export const invoiceOf = ({ files }) => mainInvoice(invoicesIn(files));

export const buyerOf = ({ buyerTaxId }, members) =>
  members.find(({ taxId }) => Boolean(taxId) && taxId === buyerTaxId);

/** Whether step 1 has nothing left to ask, once there is an invoice. */
export function isMemberClear(draft, members) {
  const invoice = invoiceOf(draft);
  return Boolean(invoice && (invoice.buyerTaxId ? buyerOf(invoice, members) : draft.beneficiaryId));
}

const fieldsOf = (invoice, members) => ({
  beneficiaryId: buyerOf(invoice, members)?.id,
  careDate: invoice.date,
  providerTaxId: invoice.providerTaxId,
  invoiceNumber: invoice.invoiceNumber,
  amountText: amountTextOf(invoice.totalCents),
});

const where = (fields, matches) =>
  Object.fromEntries(Object.entries(fields).filter(([field, value]) => matches(field, value)));

/** Whether the field is empty, or still holds what the app put there. */
export const isUntyped = (draft, field) => !draft[field]?.trim() || draft[field] === draft.filled[field];

/** The changes that fill in fields on the user's behalf, and remember that they were not typed. */
export const fill = (draft, fields) => ({ ...fields, filled: { ...draft.filled, ...fields } });

export const proposeCareType = ({ lines: [first, ...others], filled }, careTypeCode) => ({
  lines: [{ ...first, careTypeCode }, ...others],
  filled: { ...filled, careTypeCode },
});

/**
 * The changes that make a draft follow its invoice when it comes to hold `files`. What the former invoice filled in
 * or proposed goes with it, and nothing that the user typed is ever replaced.
 */
export function followInvoice(draft, files, members) {
  const invoice = invoiceOf({ files });
  if (invoice === invoiceOf(draft)) return {};

  const { careTypeCode: proposed, ...formerly } = draft.filled;
  const emptied = where(BLANK_FIELDS, (field) => field in formerly && isUntyped(draft, field));
  if (invoice) {
    const read = where(fieldsOf(invoice, members), (field, value) => value && isUntyped(draft, field));
    return { ...emptied, ...read, filled: { ...read, careTypeCode: proposed } };
  }
  const wasProposed = draft.lines[0].careTypeCode === proposed;
  return { ...emptied, ...(wasProposed && proposeCareType(draft, null)), filled: {} };
}

/** What the household has not yet claimed of the invoice's total. Null when no code gives that total. */
export function unclaimedCents(draft, claimedCents) {
  const invoice = invoicesIn(draft.files).find((read) => isSameInvoice(read, draft));
  return invoice ? Math.max(0, invoice.totalCents - claimedCents) : null;
}

const AGREES = {
  beneficiaryId: (read, typed) => read === typed,
  careDate: (read, typed) => read === typed,
  providerTaxId: (read, typed) => read === tidyTaxId(typed),
  invoiceNumber: (read, typed) => invoiceKey(read) === invoiceKey(typed),
  amountText: (read, typed) => parseAmount(read).cents === parseAmount(typed).cents,
};

/** `[{ field, value, file }]` for each field that no file agrees with. An invoice and its receipt may differ. */
export function disagreements(draft, members) {
  const readings = usableFiles(draft.files).map((file) => ({ file, read: fieldsOf(file.invoice, members) }));
  return Object.entries(AGREES).flatMap(([field, agrees]) => {
    const saying = readings.filter(({ read }) => read[field]);
    if (saying.length === 0 || saying.some(({ read }) => agrees(read[field], draft[field]))) return [];
    return { field, value: saying[0].read[field], file: saying[0].file };
  });
}
