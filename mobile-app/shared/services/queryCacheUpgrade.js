// The replies that release 0.1.0 saved (format 1), in today's shapes. A request was one line, a limit ran for one
// year, and the limits listed every category and care type.
import { FROM_THE_START, remaining, USED_STATES } from '@beneficiary/rules';
import { hashKey } from '@tanstack/react-query';

function upgradeRefund(refund) {
  const { careTypeCode, careTypeName, category, quantity, amountClaimedCents, amountRefundedCents } = refund;
  const line = {
    ...{ careTypeCode, careTypeName, category, quantity, claimedCents: amountClaimedCents },
    refundedCents: amountRefundedCents,
    refundedQuantity: USED_STATES.includes(refund.state) ? quantity : null,
    decidedBy: null,
  };
  return { ...refund, lineItems: [line], reference: null, replacesId: null, replacedById: null };
}

/** A yearly limit that has been drawn on has more room in the next year. */
const renewal = (year, limit, used) => (limit > 0 && used > 0 ? year + 1 : null);

const upgradeLimits = (usages) =>
  usages
    .filter(({ usedQty, pendingQty }) => usedQty + pendingQty > 0)
    .map(({ careTypes, ...usage }) => ({
      ...usage,
      periodYears: 1,
      moreAvailableIn:
        renewal(usage.year, usage.limitQty, usage.usedQty) ??
        renewal(usage.year, usage.limitCents, usage.usedCents),
      careTypes: careTypes
        .filter(({ usedQty, pendingQty }) => usedQty + pendingQty > 0)
        .map((own) => ({
          ...own,
          periodYears: 1,
          remainingQty: remaining(own.limitQty, own.usedQty),
          moreAvailableIn: renewal(usage.year, own.limitQty, own.usedQty),
          usedQtyByYear: own.usedQty > 0 ? { [usage.year]: own.usedQty } : {},
          remainingInLaterPeriods: null,
        })),
    }));

/** The categories' limits were not part of the tariff then, but each member's limits repeat them. */
function upgradeTariff(careTypes, usages = []) {
  const byCategory = new Map(usages.map((usage) => [usage.category, usage]));
  return {
    items: careTypes.map((careType) => ({
      ...careType,
      ...{
        categoryName: careType.category,
        periodYears: 1,
        requires: [],
        from: FROM_THE_START,
        active: true,
      },
    })),
    otherRows: [],
    categoryLimits: [...byCategory.values()].map(({ category, year, limitQty, limitCents }) => ({
      ...{ category, year, limitQty, limitCents },
      periodYears: 1,
    })),
  };
}

const upgradeList = ({ pages, pageParams }, askedAt) => ({
  pages: pages.map(({ items, next }) => ({ ids: items.map(({ id }) => id), next, askedAt })),
  pageParams: pageParams.map((cursor) => cursor && { cursor, askedAt }),
});

const withData = (query, data, queryKey = query.queryKey) => ({
  ...query,
  queryKey,
  queryHash: hashKey(queryKey),
  state: { ...query.state, data },
});

/** The newest copy of each request in any list or detail, as the one query that now holds the rows. */
function knownRefunds(queries) {
  const known = {};
  for (const { queryKey, state } of queries) {
    const copies = queryKey[0] === 'refund' ? [state.data] : state.data.pages.flatMap(({ items }) => items);
    for (const { timeline: _timeline, documents: _documents, iban: _iban, ...row } of copies) {
      const isOlder = known[row.id]?.updatedAt > row.updatedAt;
      if (!isOlder) known[row.id] = { ...upgradeRefund(row), seenAt: state.dataUpdatedAt };
    }
  }
  return withData({ state: queries[0].state }, known, ['knownRefunds']);
}

export function upgradeFirstFormat(queries) {
  const ofKind = (...kinds) => queries.filter(({ queryKey }) => kinds.includes(queryKey[0]));
  const limitsOf = (year) => ofKind('limits').find(({ queryKey }) => queryKey[1] === year)?.state.data;

  function upgrade(query) {
    const [kind, year] = query.queryKey;
    const { data, dataUpdatedAt } = query.state;
    if (kind === 'careTypes') return withData(query, upgradeTariff(data, limitsOf(year)), ['tariff', year]);
    if (kind === 'limits') return withData(query, upgradeLimits(data));
    if (kind === 'refunds') return withData(query, upgradeList(data, dataUpdatedAt));
    return kind === 'refund' ? withData(query, upgradeRefund(data)) : query;
  }
  const withRequests = ofKind('refunds', 'refund');
  return [...queries.map(upgrade), ...(withRequests.length > 0 ? [knownRefunds(withRequests)] : [])];
}
