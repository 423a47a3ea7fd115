// The stand-in's refund calls. They decide with the same rules as the backend.
import * as rules from '@beneficiary/rules';
import { ApiError } from '../shared/services/apiError';
import { makeLimitUsage, makeRefund, today } from './fixtures';

const PAGE_SIZE = 30;

export function refuse(status, errors) {
  if (errors.length > 0) throw new ApiError(status, { ...errors[0], errors });
}

const inList = ({ documents: _documents, timeline: _timeline, iban: _iban, ...refund }) => refund;

function inFull(refund) {
  const { careTypeCode, careTypeName, quantity, amountClaimedCents, amountRefundedCents } = refund;
  const cents = { claimedCents: amountClaimedCents, refundedCents: amountRefundedCents };
  return { ...refund, lineItems: [{ careTypeCode, careTypeName, quantity, ...cents }] };
}

function enter(refund, state) {
  refund.state = state;
  refund.timeline.push({ state, at: new Date().toISOString(), message: null });
}

export function refundCalls(data) {
  const sent = () => data.refunds.filter(({ state }) => state !== 'draft');
  const memberOf = (id) => data.household.members.find((member) => member.id === id);
  const related = (request, kind) =>
    sent().filter((earlier) => rules.invoiceRelation(request, earlier) === kind);
  const find = (id) =>
    data.refunds.find((refund) => refund.id === id) ?? refuse(404, [{ code: 'not_found' }]);
  const matching = ({ state, beneficiaryId, category, year }) =>
    sent().filter(
      (refund) =>
        (!state || refund.state === state) &&
        (!beneficiaryId || refund.beneficiaryId === beneficiaryId) &&
        (!category || refund.category === category) &&
        (!year || rules.yearOf(refund.careDate) === year),
    );

  function usageOf(beneficiaryId, year, category) {
    const inStates = (states) =>
      matching({ beneficiaryId, year, category }).filter(({ state }) => states.includes(state));
    return makeLimitUsage({
      beneficiaryId,
      year,
      category,
      limits: data.categoryLimits[category],
      careTypes: data.careTypes.filter((careType) => careType.category === category),
      used: inStates(rules.USED_STATES),
      pending: inStates(rules.PENDING_STATES),
    });
  }

  return {
    listRefunds({ cursor, ...filters } = {}) {
      const [all, from] = [matching(filters), Number(cursor ?? 0)];
      const next = from + PAGE_SIZE < all.length ? String(from + PAGE_SIZE) : null;
      return { items: all.slice(from, from + PAGE_SIZE).map(inList), next };
    },
    getRefund: (id) => inFull(find(id)),
    stageRefund(request) {
      const careType = data.careTypes.find(({ code }) => code === request.careTypeCode);
      const member = memberOf(request.beneficiaryId);
      refuse(422, rules.validateRefundRequest(request, { today: today(), member, careType }));
      refuse(
        409,
        related(request, 'duplicate').map(() => ({ field: 'invoiceNumber', code: 'duplicate_invoice' })),
      );
      const earlier = data.refunds.find(({ id }) => id === request.id);
      if (earlier && earlier.state !== 'draft') return inFull(earlier);
      const documents = earlier?.documents ?? [];
      const staged = makeRefund({
        ...rules.tidyRefundRequest(request),
        state: 'draft',
        iban: null,
        timeline: [],
        documents,
      });
      data.refunds = [staged, ...data.refunds.filter((refund) => refund !== earlier)];
      return inFull(staged);
    },
    uploadDocuments(refundId, files, options) {
      const refund = find(refundId);
      const fresh = files.filter((file) => !refund.documents.some(({ id }) => id === file.id));
      const facts = {
        refundId,
        mimeType: 'application/pdf',
        sizeBytes: 1024,
        uploadedAt: new Date().toISOString(),
      };
      refund.documents.push(...fresh.map(({ id, name }) => ({ id, fileName: name, ...facts })));
      if (fresh.length > 0 && rules.canTransition(refund.state, 'under_review', 'holder'))
        enter(refund, 'under_review');
      options?.onProgress?.(1);
      return inFull(refund);
    },
    submitRefund(id, documentIds) {
      const refund = find(id);
      if (refund.state !== 'draft') return inFull(refund);
      const [member, holder] = [memberOf(refund.beneficiaryId), memberOf(data.household.holderId)];
      refund.iban =
        rules.payoutIban(member.contact.iban, holder.contact.iban) ?? refuse(422, [{ code: 'no_iban' }]);
      refund.documents = refund.documents.filter((document) => documentIds.includes(document.id));
      enter(refund, 'submitted');
      return inFull(refund);
    },
    deleteRefund(id) {
      if (find(id).state !== 'draft') refuse(409, [{ code: 'wrong_state' }]);
      data.refunds = data.refunds.filter((refund) => refund.id !== id);
    },
    checkInvoice: (invoice) => ({
      lastCareTypeCode:
        sent().find(({ providerTaxId }) => providerTaxId === invoice.providerTaxId)?.careTypeCode ?? null,
      duplicate: related(invoice, 'duplicate').map(inList)[0] ?? null,
      similar: related(invoice, 'similar').map(inList),
    }),
    listMovements: (limit) =>
      sent()
        .slice(0, limit)
        .map(({ id, state, beneficiaryId, beneficiaryName, careTypeName, updatedAt, ...refund }) => ({
          id: `${id}:${state}`,
          refundId: id,
          kind: rules.movementKind(state),
          amountCents: state === 'submitted' ? refund.amountClaimedCents : refund.amountRefundedCents,
          at: updatedAt,
          ...{ state, beneficiaryId, beneficiaryName, careTypeName },
        })),
    listLimits: (year) =>
      data.household.members.flatMap(({ id }) =>
        Object.keys(data.categoryLimits).map((category) => usageOf(id, year, category)),
      ),
    getGlobalPosition(year) {
      function totals(beneficiaryId) {
        const used = matching({ year, beneficiaryId }).filter(({ state }) =>
          rules.USED_STATES.includes(state),
        );
        const total = (field) => used.reduce((cents, refund) => cents + refund[field], 0);
        return {
          expensesCents: total('amountClaimedCents'),
          discountsCents: 0,
          refundedCents: total('amountRefundedCents'),
        };
      }
      const byMember = data.household.members.map(({ id, fullName }) => ({
        beneficiaryId: id,
        beneficiaryName: fullName,
        ...totals(id),
      }));
      return { householdId: data.household.id, year, ...totals(), byMember };
    },
  };
}
