// The limits worked out again from a plain list of requests. It is the yardstick for the backend's figures, so it
// shares no code with the backend or the rules.

const isUsed = ({ state }) => state === 'approved' || state === 'paid';
const isPending = ({ state }) => ['submitted', 'under_review', 'awaiting_documents'].includes(state);
const sum = (lines, field) => lines.reduce((total, line) => total + line[field], 0);
const orNull = (left) => (left === Infinity ? null : left);
const within = (lines, lastYear, years) =>
  lines.filter(({ year }) => lastYear - year >= 0 && lastYear - year < years);

function latest(rows, field, upTo) {
  const started = rows.filter((row) => row[field] <= upTo);
  return started.find((row) => started.every((other) => other[field] <= row[field]));
}

/** `careTypes` and `limits` are lists of rows, which may grow. A request is `{ state, careDate, lineItems }`. */
export function createTally({ careTypes, limits, today }) {
  const thisYear = Number(today.slice(0, 4));
  const careTypeOn = (code, date) =>
    latest(
      careTypes.filter((row) => row.code === code),
      'from',
      date,
    );
  const careTypeIn = (code, year) => careTypeOn(code, year === thisYear ? today : `${year}-12-31`);
  const limitIn = (category, year) =>
    latest(
      limits.filter((row) => row.category === category),
      'year',
      year,
    ) ?? { periodYears: 1 };

  const linesOf = (requests) =>
    requests.flatMap(({ careDate, lineItems }) =>
      lineItems.map((line) => ({
        ...line,
        year: Number(careDate.slice(0, 4)),
        category: careTypeOn(line.careTypeCode, careDate).category,
      })),
    );

  /** The least that any period which holds `year`, and has begun to count, has left. */
  function room(lines, field, year, rowIn, limitField) {
    let least = Infinity;
    for (let last = year; last <= thisYear; last += 1) {
      const { [limitField]: limit, periodYears } = rowIn(last);
      if (last - year < periodYears)
        least = Math.min(least, (limit ?? Infinity) - sum(within(lines, last, periodYears), field));
    }
    return Math.max(least, 0);
  }

  function categoryRoom(used, category, year) {
    const lines = used.filter((line) => line.category === category);
    const rowIn = (last) => limitIn(category, last);
    return {
      acts: room(lines, 'refundedQuantity', year, rowIn, 'limitQty'),
      cents: room(lines, 'refundedCents', year, rowIn, 'limitCents'),
    };
  }

  /** What approving these lines must give each, beside the member's `others`. `refundedCents` on a line pays less. */
  function pay(others, { careDate, lineItems }) {
    const used = linesOf(others.filter(isUsed));
    return linesOf([{ careDate, lineItems }]).map((line) => {
      const { careTypeCode: code, year, quantity, claimedCents } = line;
      const row = careTypeOn(code, careDate);
      const ownLines = used.filter(({ careTypeCode }) => careTypeCode === code);
      const ownActs = room(
        ownLines,
        'refundedQuantity',
        year,
        (last) => (last === year ? row : careTypeIn(code, last)),
        'annualQtyLimit',
      );
      const left = categoryRoom(used, row.category, year);
      const acts = Math.min(quantity, ownActs, left.acts);
      const byRate = Math.floor(
        (claimedCents * row.rateBasisPoints * acts + 5000 * quantity) / (10_000 * quantity),
      );
      const refundedCents = line.refundedCents ?? Math.min(byRate, row.capPerActCents * acts, left.cents);
      const paid = {
        careTypeCode: code,
        quantity,
        claimedCents,
        refundedCents,
        refundedQuantity: refundedCents > 0 ? acts : 0,
      };
      used.push({ ...line, ...paid });
      return paid;
    });
  }

  /** A member's figures for a category, and for each of its care types that has acts in its period. */
  function usage(requests, category, year) {
    const [used, pending] = [isUsed, isPending].map((counts) => linesOf(requests.filter(counts)));
    const { limitQty = null, limitCents = null, periodYears } = limitIn(category, year);
    const counted = (lines) => within(lines, year, periodYears).filter((line) => line.category === category);
    const left = categoryRoom(used, category, year);

    const ownFigures = [...new Set(careTypes.map(({ code }) => code))].sort().flatMap((code) => {
      const row = careTypeIn(code, year);
      const [ownUsed, ownPending] = [used, pending].map((lines) =>
        lines.filter((line) => line.careTypeCode === code),
      );
      const usedQty = sum(within(ownUsed, year, row.periodYears), 'refundedQuantity');
      const pendingQty = sum(within(ownPending, year, row.periodYears), 'quantity');
      const remainingQty = orNull(
        room(ownUsed, 'refundedQuantity', year, (last) => careTypeIn(code, last), 'annualQtyLimit'),
      );
      return row.category === category && usedQty + pendingQty > 0
        ? { code, usedQty, pendingQty, remainingQty }
        : [];
    });
    return {
      ...{
        periodYears,
        limitQty,
        limitCents,
        remainingQty: orNull(left.acts),
        remainingCents: orNull(left.cents),
      },
      usedQty: sum(counted(used), 'refundedQuantity'),
      usedCents: sum(counted(used), 'refundedCents'),
      pendingQty: sum(counted(pending), 'quantity'),
      pendingCents: sum(counted(pending), 'claimedCents'),
      careTypes: ownFigures,
    };
  }

  return { careTypeOn, pay, usage };
}
