// The limits worked out again from a plain list of requests. It is the yardstick for the backend's figures, so it
// shares no code with the backend or the rules.

const isUsed = ({ state }) => state === 'approved' || state === 'paid';
const isPending = ({ state }) => ['submitted', 'under_review', 'awaiting_documents'].includes(state);
const sum = (requests, field) => requests.reduce((total, request) => total + request[field], 0);
const left = (limit, used) => (limit === null ? null : Math.max(limit - used, 0));

/** `careTypes` and `limits` are the imported rows, in the order of import. */
export function createTally({ careTypes, limits }) {
  const inForce = (rows, year) =>
    rows.reduce((best, row) => (row.year <= year && !(best?.year > row.year) ? row : best), undefined);
  const careTypeOf = (code, year) =>
    inForce(
      careTypes.filter((row) => row.code === code),
      year,
    );

  function usage(member, year, category) {
    const limit = inForce(
      limits.filter((row) => row.category === category),
      year,
    );
    const { limitQty = null, limitCents = null } = limit ?? {};
    const counted = member.requests.filter(
      (request) => request.year === year && careTypeOf(request.code, year).category === category,
    );
    const [used, pending] = [counted.filter(isUsed), counted.filter(isPending)];
    const own = (requests, code) =>
      sum(
        requests.filter((request) => request.code === code),
        'quantity',
      );
    return {
      beneficiaryId: member.id,
      year,
      category,
      limitQty,
      usedQty: sum(used, 'quantity'),
      pendingQty: sum(pending, 'quantity'),
      remainingQty: left(limitQty, sum(used, 'quantity')),
      limitCents,
      usedCents: sum(used, 'refunded'),
      pendingCents: sum(pending, 'claimed'),
      remainingCents: left(limitCents, sum(used, 'refunded')),
      careTypes: [...new Set(careTypes.map(({ code }) => code))]
        .sort()
        .map((code) => careTypeOf(code, year))
        .filter((careType) => careType.category === category)
        .map(({ code, limitQty: ownLimit, active }) => ({
          active,
          figures: { code, limitQty: ownLimit, usedQty: own(used, code), pendingQty: own(pending, code) },
        }))
        .filter(({ active, figures }) => active || figures.usedQty + figures.pendingQty > 0)
        .map(({ figures }) => figures),
    };
  }

  /** What approving `quantity` acts of a pending request must pay; 0 when it must be refused. */
  function payable(member, { code, year, claimed }, quantity) {
    const { category, percent, capCents } = careTypeOf(code, year);
    const { remainingQty, remainingCents, careTypes: listed } = usage(member, year, category);
    const own = listed.find((careType) => careType.code === code);
    if (quantity > (remainingQty ?? Infinity) || quantity > (left(own.limitQty, own.usedQty) ?? Infinity))
      return 0;
    return Math.min(
      Math.floor((claimed * percent + 50) / 100),
      capCents * quantity,
      remainingCents ?? Infinity,
    );
  }

  const limitsOf = (member, year) =>
    [...new Set(careTypes.map(({ category }) => category))]
      .sort()
      .map((category) => usage(member, year, category))
      .filter((row) => row.careTypes.length > 0);

  return { careTypeOf, payable, limitsOf };
}
