// The five steps, and which of them a fault belongs to.
import {
  checkDocumentCount,
  fieldErrors,
  lineField,
  parseClaimedAmount,
  parseQuantity,
  requiredEvidence,
  validateRefundRequest,
} from '@beneficiary/rules';
import { draftRequest } from '../../drafts';
import { unsortedFiles } from './pile';

/** A field such as `lineItems.1.quantity` is listed by its first part. */
const FIELDS = {
  member: ['unsorted', 'beneficiaryId'],
  care: ['careTypeCode', 'lineItems', 'careDate'],
  invoice: ['providerTaxId', 'invoiceNumber', 'amountClaimedCents'],
  documents: ['documents', 'file', 'evidence'],
  review: [],
};

export const STEPS = Object.keys(FIELDS);

export const stepOf = ({ field }) => STEPS.find((step) => FIELDS[step].includes(field?.split('.')[0]));
export const isBefore = (step, other) => STEPS.indexOf(step) < STEPS.indexOf(other);
export const stepBefore = (step) => STEPS[STEPS.indexOf(step) - 1];
export const firstStepAtFault = (faults) =>
  STEPS.find((step) => faults.some((fault) => stepOf(fault) === step));

/** The rules name the first line's care type as the spec does. */
export const careTypeField = (index) => (index === 0 ? 'careTypeCode' : lineField(index, 'careTypeCode'));
export const evidenceField = (kind) => `evidence.${kind}`;

/** The documents that a draft's care requires, as far as the phone knows. */
export const evidenceFor = (draft, tariff) =>
  tariff && draft.careDate ? requiredEvidence(draftRequest(draft), tariff) : [];

/** The typed text says more than its number does: `1.234` is ambiguous, not missing. */
function faultsInTyping({ lines, amountText }) {
  const ofLines = lines.flatMap((line, index) => [
    [lineField(index, 'quantity'), parseQuantity(line.quantityText).error],
    [lineField(index, 'claimedCents'), lines.length > 1 && parseClaimedAmount(line.amountText).error],
  ]);
  return { ...Object.fromEntries(ofLines), amountClaimedCents: parseClaimedAmount(amountText).error };
}

/** What a draft lacks, as `[{ field, code }]`, by the rules that the server runs too. */
export function faultsOf(draft, circumstances) {
  const ofRequest = validateRefundRequest(draftRequest(draft), circumstances).map(({ field, code }) => [
    // Lines that do not add up are mended where the lines are.
    code === 'lines_disagree' ? 'lineItems' : field,
    code,
  ]);
  const ofEvidence = evidenceFor(draft, circumstances.tariff).map((kind) => [
    evidenceField(kind),
    !(kind in draft.evidence) && 'required',
  ]);
  return fieldErrors({
    unsorted: unsortedFiles(draft).length > 0 && 'required',
    ...Object.fromEntries(ofRequest),
    ...faultsInTyping(draft),
    documents: checkDocumentCount(draft.files.length),
    ...Object.fromEntries(ofEvidence),
  });
}

/** The last sending's refusal as faults of the steps. The server names a file by its id. */
export const faultsInFailure = ({ failure, files }) =>
  (failure?.errors ?? [])
    // Not shown, since the next sending uploads the missing file.
    .filter(({ code }) => code !== 'document_missing')
    .map(({ field, code }) => {
      if (files.some(({ id }) => id === field)) return { field: 'file', code, fileId: field };
      return { field, code: field === 'beneficiaryId' ? 'unknown_member' : code };
    })
    .filter(stepOf);
