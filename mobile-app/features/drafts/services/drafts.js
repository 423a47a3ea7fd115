// A refund request that has not been sent. Its id becomes the request's.
import { formatPlainAmount, parseAmount, parseQuantity, requestFields } from '@beneficiary/rules';
import { randomUUID } from 'expo-crypto';
import i18next from 'i18next';
import { api } from '../../../shared/services/apiClient';
import { forgetFiles } from './attaching';
import { addDraft, draftOf, isLocked, removeFromStore } from './draftStore';

export const BLANK_FIELDS = {
  beneficiaryId: null,
  careDate: null,
  providerTaxId: '',
  invoiceNumber: '',
  amountText: '',
};

const BLANK = { kind: 'request', step: 'member', filled: {}, replacesId: null, pile: null, staged: false };

/** A line as it is typed. An only line's own amount is not used: the invoice's is. */
export const newLine = (fields) => ({
  key: randomUUID(),
  careTypeCode: null,
  quantityText: '1',
  amountText: '',
  ...fields,
});

/** Gives the id of a draft that is neither listed nor saved until it is edited. */
export const openDraft = ({ careTypeCode = null, ...fields } = {}) =>
  addDraft({ ...BLANK, ...BLANK_FIELDS, lines: [newLine({ careTypeCode })], ...fields, id: randomUUID() });

/** An amount as the user would have typed it. */
export const amountTextOf = (cents) => formatPlainAmount(cents, i18next.language.slice(0, 2));

/** Gives the id of a new draft that replaces a rejected request, with its data. Its files are chosen anew. */
export function startDraftFrom(refund) {
  const { amountClaimedCents, lineItems, ...fields } = requestFields(refund);
  const lines = lineItems.map(({ careTypeCode, quantity, claimedCents }) =>
    newLine({ careTypeCode, quantityText: String(quantity), amountText: amountTextOf(claimedCents) }),
  );
  const amountText = amountTextOf(amountClaimedCents);
  return openDraft({ ...fields, lines, amountText, replacesId: refund.id, step: 'documents', touched: true });
}

const centsIn = (text) => parseAmount(text).cents ?? null;

/** The draft in the API's fields. A number is null while what is typed is not one. */
export function draftRequest(draft) {
  const { id, lines, amountText, replacesId } = draft;
  const lineItems = lines.map((line) => ({
    careTypeCode: line.careTypeCode,
    quantity: parseQuantity(line.quantityText).quantity ?? null,
    claimedCents: centsIn(lines.length > 1 ? line.amountText : amountText),
  }));
  const typed = { careTypeCode: lines[0].careTypeCode, amountClaimedCents: centsIn(amountText), lineItems };
  return { id, ...requestFields({ ...draft, ...typed }), replacesId };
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
