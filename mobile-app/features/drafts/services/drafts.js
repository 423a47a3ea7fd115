// A refund request that has not been sent. Its id becomes the request's.
import { formatPlainAmount, parseAmount, tidyRefundRequest } from '@beneficiary/rules';
import { randomUUID } from 'expo-crypto';
import i18next from 'i18next';
import { api } from '../../../shared/services/apiClient';
import { forgetFiles } from './attaching';
import { dropRecord, isLocked, openRecord, recordOf, setActivity } from './recordStore';

const BLANK = {
  kind: 'request',
  step: 'member',
  beneficiaryId: null,
  careTypeCode: null,
  careDate: null,
  providerTaxId: '',
  invoiceNumber: '',
  amountText: '',
  staged: false,
  overtaken: false,
};

/** Gives the id of a draft that is neither listed nor saved until it is edited. */
export const openDraft = (fields) => openRecord({ ...BLANK, ...fields, id: randomUUID() });

/** An amount as the user would have typed it. */
export const amountTextOf = (cents) => formatPlainAmount(cents, i18next.language.slice(0, 2));

/** Gives the id of a new draft with a rejected request's data. Its files are chosen anew. */
export function startDraftFrom(refund) {
  const { beneficiaryId, careTypeCode, careDate, providerTaxId, invoiceNumber } = refund;
  const fields = { beneficiaryId, careTypeCode, careDate, providerTaxId, invoiceNumber };
  const amountText = amountTextOf(refund.amountClaimedCents);
  return openDraft({ ...fields, amountText, step: 'documents', touched: true });
}

/** The draft in the API's fields. The amount is null while what is typed is not one. */
export function draftRequest(draft) {
  const { id, beneficiaryId, careTypeCode, careDate, providerTaxId, invoiceNumber } = draft;
  const amountClaimedCents = parseAmount(draft.amountText).cents ?? null;
  return { id, beneficiaryId, careTypeCode, careDate, providerTaxId, invoiceNumber, amountClaimedCents };
}

export const hasFile = (refund, file) => refund.documents.some(({ id }) => id === file.id);

export const isWhatWasSent = (draft, refund) =>
  Object.entries(tidyRefundRequest(draftRequest(draft))).every(([field, value]) => refund[field] === value) &&
  draft.files.every((file) => hasFile(refund, file));

/** An earlier attempt arrived after the draft had been changed. The changes go on as a draft of their own. */
export function keepLaterChanges(draft) {
  const continuedAs = openDraft({ ...draft, staged: false, unconfirmed: false, overtaken: true });
  setActivity(draft.id, { continuedAs });
  return dropRecord(draft.id);
}

/** The files go only once no stored record names them. */
export async function discardRecord(id) {
  const { files } = recordOf(id);
  if (await dropRecord(id)) await forgetFiles(files);
}

/** Does nothing, and gives false, while the server may hold the request. */
export function deleteDraft(id) {
  if (!recordOf(id) || isLocked(id)) return false;
  // If the server cannot be told, it sweeps its staged copy by itself.
  if (recordOf(id).staged) api.deleteRefund(id).catch(() => {});
  discardRecord(id);
  return true;
}
