// A refund request that has not been sent. Its id becomes the request's.
import { formatPlainAmount, isSameRequest, parseAmount, requestFields } from '@beneficiary/rules';
import { randomUUID } from 'expo-crypto';
import i18next from 'i18next';
import { api } from '../../../shared/services/apiClient';
import { forgetFiles } from './attaching';
import { addDraft, draftOf, isLocked, removeFromStore, setActivity } from './draftStore';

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
export const openDraft = (fields) => addDraft({ ...BLANK, ...fields, id: randomUUID() });

/** An amount as the user would have typed it. */
export const amountTextOf = (cents) => formatPlainAmount(cents, i18next.language.slice(0, 2));

/** Gives the id of a new draft with a rejected request's data. Its files are chosen anew. */
export function startDraftFrom(refund) {
  const { amountClaimedCents, ...fields } = requestFields(refund);
  const amountText = amountTextOf(amountClaimedCents);
  return openDraft({ ...fields, amountText, step: 'documents', touched: true });
}

/** The draft in the API's fields. The amount is null while what is typed is not one. */
export const draftRequest = (draft) => ({
  id: draft.id,
  ...requestFields(draft),
  amountClaimedCents: parseAmount(draft.amountText).cents ?? null,
});

export const hasFile = (refund, file) => refund.documents.some(({ id }) => id === file.id);

export const matchesSent = (draft, refund) =>
  isSameRequest(draftRequest(draft), refund) && draft.files.every((file) => hasFile(refund, file));

/** An earlier attempt arrived after the draft had been changed. The changes go on as a draft of their own. */
export function keepLaterChanges(draft) {
  const continuedAs = openDraft({ ...draft, staged: false, unconfirmed: false, overtaken: true });
  setActivity(draft.id, { continuedAs });
  return removeFromStore(draft.id);
}

/** The draft is erased first, so that a crash never leaves a draft without its files. */
export async function deleteWithFiles(id) {
  const { files } = draftOf(id);
  if (await removeFromStore(id)) await forgetFiles(files);
}

/** Does nothing, and gives false, while the server may have the request. */
export function deleteDraft(id) {
  if (!draftOf(id) || isLocked(id)) return false;
  // If the server cannot be told, it sweeps its staged copy by itself.
  if (draftOf(id).staged) api.deleteRefund(id).catch(() => {});
  deleteWithFiles(id);
  return true;
}
