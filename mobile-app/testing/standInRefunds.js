// The stand-in's calls that send and read requests. They use the backend's rules, in the backend's order.
import * as rules from '@beneficiary/rules';
import { ApiError } from '../shared/services/apiError';
import { makeRefund, today } from './fixtures';
import { disk } from './phoneFiles';

const PAGE_SIZE = 30;

export function refuse(status, code, field) {
  throw new ApiError(status, { code, field });
}

/** Refuses with 422 if the rules found any `errors`. */
export function refuseWith(errors) {
  if (errors.length > 0) throw new ApiError(422, { ...errors[0], errors });
}

const now = () => new Date().toISOString();

const inList = ({ documents: _documents, timeline: _timeline, iban: _iban, ...refund }) => refund;

function inFull(refund) {
  const { careTypeCode, careTypeName, quantity, amountClaimedCents, amountRefundedCents } = refund;
  const cents = { claimedCents: amountClaimedCents, refundedCents: amountRefundedCents };
  return { ...refund, lineItems: [{ careTypeCode, careTypeName, quantity, ...cents }] };
}

export function enterState(refund, state, { message = null, ...fields } = {}) {
  Object.assign(refund, fields, { state, updatedAt: now() });
  refund.timeline.push({ state, at: refund.updatedAt, message });
}

/** The requests that were sent and fit the filters, newest first. */
export const sentRefunds = (data, { year, ...fields } = {}) =>
  data.refunds.filter(
    (refund) =>
      refund.state !== 'draft' &&
      (!year || rules.yearOf(refund.careDate) === year) &&
      Object.entries(fields).every(([field, value]) => !value || refund[field] === value),
  );

/** The backend judges a file by its content. Here its declared type is believed. */
function documentOf(refundId, { id, name, part }) {
  const facts = { mimeType: part.type, sizeBytes: disk.files.get(part.uri).length };
  const code = rules.checkDocument(facts);
  if (code) refuse(code === 'file_too_large' ? 413 : 422, code, id);
  return { id, refundId, fileName: name, ...facts, uploadedAt: now() };
}

const assertDocumentCount = (count) =>
  refuseWith(rules.fieldErrors({ documents: rules.checkDocumentCount(count) }));

export function refundCalls(data) {
  const memberOf = (id) => data.household.members.find((member) => member.id === id);
  const stored = (id) => data.refunds.find((refund) => refund.id === id);
  const find = (id) => stored(id) ?? refuse(404, 'not_found');
  const without = (id) => data.refunds.filter((refund) => refund.id !== id);
  const related = (request, kind) =>
    sentRefunds(data).filter((earlier) => rules.invoiceRelation(request, earlier) === kind);

  function assertSendable(request) {
    const member = memberOf(request.beneficiaryId) ?? refuse(404, 'not_found', 'beneficiaryId');
    const careType = data.careTypes.find(({ code }) => code === request.careTypeCode);
    refuseWith(rules.validateRefundRequest(request, { today: today(), member, careType }));
    if (related(request, 'duplicate').length > 0) refuse(409, 'duplicate_invoice', 'invoiceNumber');
  }

  return {
    listRefunds({ cursor, ...filters } = {}) {
      if (filters.beneficiaryId && !memberOf(filters.beneficiaryId)) refuse(404, 'not_found');
      const [all, from] = [sentRefunds(data, filters), Number(cursor ?? 0)];
      const next = from + PAGE_SIZE < all.length ? String(from + PAGE_SIZE) : null;
      return { items: all.slice(from, from + PAGE_SIZE).map(inList), next };
    },
    getRefund: (id) => inFull(find(id)),
    stageRefund(request) {
      const { state = 'draft', documents = [] } = stored(request.id) ?? {};
      if (state !== 'draft') {
        const sent = find(request.id);
        return rules.isSameRequest(request, sent) ? inFull(sent) : refuse(409, 'already_sent');
      }
      assertSendable(request);
      const draft = { state, documents, iban: null, timeline: [], createdAt: now(), updatedAt: now() };
      data.refunds = [makeRefund({ ...rules.tidyRefundRequest(request), ...draft }), ...without(request.id)];
      return inFull(data.refunds[0]);
    },
    uploadDocuments(refundId, files, options) {
      assertDocumentCount(files.length);
      const documents = files.map((file) => documentOf(refundId, file));
      const refund = find(refundId);
      const added = documents.filter((document) => !refund.documents.some(({ id }) => id === document.id));
      if (added.length > 0 && refund.state !== 'draft') {
        if (!rules.canTransition(refund.state, 'under_review', 'holder')) refuse(409, 'wrong_state');
        enterState(refund, 'under_review');
      }
      refund.documents.push(...added);
      options?.onProgress?.(1);
      return inFull(refund);
    },
    submitRefund(id, documentIds) {
      const refund = find(id);
      if (refund.state !== 'draft') return inFull(refund);
      assertSendable(refund);
      assertDocumentCount(documentIds.length);
      const documents = refund.documents.filter((document) => documentIds.includes(document.id));
      const missing = documentIds.filter((wanted) => !documents.some((document) => document.id === wanted));
      refuseWith(missing.map((field) => ({ field, code: 'document_missing' })));
      const [member, holder] = [memberOf(refund.beneficiaryId), memberOf(data.household.holderId)];
      const iban =
        rules.payoutIban(member.contact.iban, holder.contact.iban) ?? refuse(422, 'no_iban', 'iban');
      enterState(refund, 'submitted', { iban, documents, createdAt: now() });
      data.refunds = [refund, ...without(id)];
      return inFull(refund);
    },
    deleteRefund(id) {
      if (find(id).state !== 'draft') refuse(409, 'wrong_state');
      data.refunds = without(id);
    },
    checkInvoice(invoice) {
      const providerTaxId = rules.tidyTaxId(invoice.providerTaxId);
      const earlier = sentRefunds(data).filter((refund) => refund.providerTaxId === providerTaxId);
      const last = earlier.find(({ beneficiaryId }) => beneficiaryId === invoice.beneficiaryId) ?? earlier[0];
      return {
        lastCareTypeCode: last?.careTypeCode ?? null,
        duplicate: related(invoice, 'duplicate').map(inList)[0] ?? null,
        similar: related(invoice, 'similar').map(inList),
      };
    },
  };
}
