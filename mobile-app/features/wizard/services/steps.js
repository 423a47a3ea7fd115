// The five steps, and which of them a fault belongs to.
import {
  checkDocumentCount,
  fieldErrors,
  parseClaimedAmount,
  validateRefundRequest,
} from '@beneficiary/rules';
import { draftRequest } from '../../drafts';

const FIELDS = {
  member: ['beneficiaryId'],
  care: ['careTypeCode', 'careDate'],
  invoice: ['providerTaxId', 'invoiceNumber', 'amountClaimedCents'],
  documents: ['documents', 'file'],
  review: [],
};

export const STEPS = Object.keys(FIELDS);

export const stepOf = ({ field }) => STEPS.find((step) => FIELDS[step].includes(field));
export const isBefore = (step, other) => STEPS.indexOf(step) < STEPS.indexOf(other);
export const stepBefore = (step) => STEPS[STEPS.indexOf(step) - 1];
export const firstStepAtFault = (faults) =>
  STEPS.find((step) => faults.some((fault) => stepOf(fault) === step));

/** What a draft lacks, as `[{ field, code }]`, by the rules that the server runs too. */
export function faultsOf(draft, circumstances) {
  const ofRequest = validateRefundRequest(draftRequest(draft), circumstances);
  return fieldErrors({
    ...Object.fromEntries(ofRequest.map(({ field, code }) => [field, code])),
    // The typed text says more than the cents do: `1.234` is ambiguous, not missing.
    amountClaimedCents: parseClaimedAmount(draft.amountText).error,
    documents: checkDocumentCount(draft.files.length),
  });
}

/** The server's refusal as faults of the steps. The server names a file by its id. */
export const faultsInRefusal = (error, files) =>
  (error.errors ?? [])
    // Not shown, since the next sending uploads the missing file.
    .filter(({ code }) => code !== 'document_missing')
    .map(({ field, code }) => {
      if (files.some(({ id }) => id === field)) return { field: 'file', code, fileId: field };
      return { field, code: field === 'beneficiaryId' ? 'unknown_member' : code };
    })
    .filter(stepOf);
