// The stand-in's calls that send and read requests. They use the backend's rules, in the backend's order.
import * as rules from '@beneficiary/rules';
import { ApiError } from '../shared/services/apiError';
import {
  approvedFields,
  currentTariff,
  makeRefund,
  nextReference,
  server,
  timelineEntry,
  today,
} from './fixtures';
import { disk } from './phoneFiles';

const PAGE_SIZE = 30;
const DETAIL_FIELDS = [
  'documents',
  'timeline',
  'iban',
  'payeeName',
  'claimedLineItems',
  'evidence',
  'expected',
];
const CALCULATION_FIELDS = ['decidedBy', 'refundRate', 'capPerActCents', 'formulaCents', 'allowedCents'];

export function refuse(status, code, field) {
  throw new ApiError(status, { code, field });
}

/** Refuses with 422 if the rules found any `errors`. */
export function refuseWith(errors) {
  if (errors.length > 0) throw new ApiError(422, { ...errors[0], errors });
}

const now = () => new Date().toISOString();

const omit = (source, fields) =>
  Object.fromEntries(Object.entries(source).filter(([field]) => !fields.includes(field)));

const inList = (refund) => ({
  ...omit(refund, DETAIL_FIELDS),
  lineItems: refund.lineItems.map((line) => omit(line, CALCULATION_FIELDS)),
});

const inFull = (refund) => ({
  ...refund,
  expected: refund.expected ?? rules.expectationFor(refund, server.waits, (ms) => rules.dateAt(ms, 0)),
});

/** Takes a stored request a step on, as the back office does. An `event` is a step that keeps the state. */
export function enterState(refund, state, { message = null, event = null, ...fields } = {}) {
  Object.assign(refund, { expected: null, ...fields, state, updatedAt: now() });
  if (rules.USED_STATES.includes(state)) Object.assign(refund, approvedFields(refund));
  refund.timeline.push(timelineEntry(refund, { state, event, message, at: refund.updatedAt }));
}

/** The requests that were sent and fit the filters, newest first. */
export const sentRefunds = ({ year, category, ...fields } = {}) =>
  server.refunds.filter(
    (refund) =>
      refund.state !== 'draft' &&
      (!year || rules.yearOf(refund.careDate) === year) &&
      (!category || refund.lineItems.some((line) => line.category === category)) &&
      Object.entries(fields).every(([field, value]) => !value || refund[field] === value),
  );

/** The backend judges a file by its content. Here its declared type is believed. */
function documentOf(refundId, { id, name, part }) {
  const facts = { mimeType: part.type, sizeBytes: disk.files.get(part.uri).length };
  const code = rules.checkDocument(facts);
  if (code) refuse(code === 'file_too_large' ? 413 : 422, code, id);
  return { id, refundId, fileName: name, ...facts, uploadedAt: now() };
}

const memberOf = (id) => server.household.members.find((member) => member.id === id);
const stored = (id) => server.refunds.find((refund) => refund.id === id);
const find = (id) => stored(id) ?? refuse(404, 'not_found');
const without = (id) => server.refunds.filter((refund) => refund.id !== id);
const attemptsOf = (id) => (server.attempts[id] ??= { closed: [] });

function assertAttemptOpen(id, attemptId) {
  if (attemptsOf(id).closed.includes(attemptId)) refuse(409, 'attempt_closed');
}

function assertSendable(request) {
  if (!memberOf(request.beneficiaryId)) refuse(404, 'not_found', 'beneficiaryId');
  const { members } = server.household;
  refuseWith(rules.validateRefundRequest(request, { today: today(), members, tariff: currentTariff() }));
  if (rules.checkAgainstEarlier(request, sentRefunds()).duplicate)
    refuse(409, 'duplicate_invoice', 'invoiceNumber');
}

function listedDocuments(refund, documentIds, evidence) {
  const isListed = Object.values(evidence).every((id) => id === null || documentIds.includes(id));
  refuseWith(
    rules.fieldErrors({
      documents: rules.checkDocumentCount(documentIds.length),
      evidence: !isListed && 'invalid',
    }),
  );
  const missing = documentIds.filter((wanted) => !refund.documents.some(({ id }) => id === wanted));
  refuseWith(missing.map((field) => ({ field, code: 'document_missing' })));
  return refund.documents.filter(({ id }) => documentIds.includes(id));
}

function accountFor({ beneficiaryId }) {
  const people = [beneficiaryId, server.household.holderId]
    .map(memberOf)
    .map(({ fullName, contact }) => ({ payeeName: fullName, iban: contact.iban }));
  return rules.payeeOf(...people) ?? refuse(422, 'no_iban', 'iban');
}

const AS_STAGED = { state: 'draft', reference: null, iban: null, payeeName: null, timeline: [] };

export const REFUND_CALLS = {
  listRefunds({ cursor, ...filters } = {}) {
    if (filters.beneficiaryId && !memberOf(filters.beneficiaryId)) refuse(404, 'not_found');
    const [all, from] = [sentRefunds(filters), Number(cursor ?? 0)];
    const next = from + PAGE_SIZE < all.length ? String(from + PAGE_SIZE) : null;
    return { items: all.slice(from, from + PAGE_SIZE).map(inList), next };
  },
  getRefund: (id) => inFull(find(id)),
  stageRefund({ attemptId, replacesId = null, ...request }) {
    const { id } = request;
    const { state = 'draft', documents = [] } = stored(id) ?? {};
    if (state !== 'draft')
      return rules.isSameRequest(request, find(id)) ? inFull(find(id)) : refuse(409, 'already_sent');
    assertAttemptOpen(id, attemptId);
    assertSendable(request);
    attemptsOf(id).staged = attemptId;
    const fields = rules.requestFields(rules.tidyRefundRequest(request));
    const draft = makeRefund({
      ...fields,
      ...AS_STAGED,
      id,
      replacesId,
      documents,
      createdAt: now(),
      updatedAt: now(),
    });
    server.refunds = [draft, ...without(id)];
    return inFull(draft);
  },
  uploadDocuments(refundId, files, { onProgress, attemptId } = {}) {
    const refund = find(refundId);
    refuseWith(rules.fieldErrors({ documents: rules.checkDocumentCount(files.length) }));
    const documents = files.map((file) => documentOf(refundId, file));
    const added = documents.filter((document) => !refund.documents.some(({ id }) => id === document.id));
    if (added.length > 0) assertAttemptOpen(refundId, attemptId);
    if (added.length > 0 && refund.state !== 'draft') {
      if (!rules.canTransition(refund.state, 'under_review', 'holder')) refuse(409, 'wrong_state');
      enterState(refund, 'under_review');
    }
    refund.documents.push(...added);
    onProgress?.(1);
    return inFull(refund);
  },
  submitRefund(id, { documentIds, evidence: given, attemptId }) {
    const [refund, evidence] = [find(id), given ?? {}];
    if (refund.state !== 'draft') return inFull(refund);
    assertAttemptOpen(id, attemptId);
    if (attemptId && attemptId !== attemptsOf(id).staged) refuse(409, 'attempt_closed');
    assertSendable(refund);
    const sent = {
      documents: listedDocuments(refund, documentIds, evidence),
      evidence,
      ...accountFor(refund),
    };
    const replaced = rules.replacedRequest(refund, sentRefunds());
    if (replaced) replaced.replacedById = id;
    const replacesId = replaced?.id ?? null;
    enterState(refund, 'submitted', { ...sent, replacesId, reference: nextReference(), createdAt: now() });
    server.refunds = [refund, ...without(id)];
    return inFull(refund);
  },
  closeAttempt(id, attemptId) {
    const refund = find(id);
    attemptsOf(id).closed.push(attemptId);
    return inFull(refund);
  },
  deleteRefund(id) {
    if (find(id).state !== 'draft') refuse(409, 'wrong_state');
    server.refunds = without(id);
    delete server.attempts[id];
  },
  checkInvoice: (invoice) => rules.checkAgainstEarlier(invoice, sentRefunds().map(inList)),
};
