// The stand-in's calls that sum up the household's requests.
import { limitUsage, movementKind, USED_STATES } from '@beneficiary/rules';
import { sentRefunds } from './standInRefunds';

function movementsOf({ id, beneficiaryId, beneficiaryName, careTypeName, timeline, ...refund }) {
  const { amountClaimedCents: submitted, amountRefundedCents: refunded } = refund;
  return timeline.map(({ state, at }, index) => ({
    ...{ id: `${id}:${index}`, refundId: id, beneficiaryId, beneficiaryName, careTypeName, state, at },
    kind: movementKind(state),
    amountCents: { submitted, approved: refunded, paid: refunded }[state] ?? null,
  }));
}

export function reportCalls(data) {
  function totalsOf(filters) {
    const used = sentRefunds(data, filters).filter(({ state }) => USED_STATES.includes(state));
    const total = (field) => used.reduce((cents, refund) => cents + refund[field], 0);
    return {
      expensesCents: total('amountClaimedCents'),
      discountsCents: 0,
      refundedCents: total('amountRefundedCents'),
    };
  }

  return {
    listMovements: (limit) =>
      sentRefunds(data)
        .flatMap((refund) => movementsOf(refund).reverse())
        .sort((first, second) => second.at.localeCompare(first.at))
        .slice(0, limit),
    listLimits: (year) =>
      data.household.members.flatMap(({ id: beneficiaryId }) =>
        Object.entries(data.categoryLimits).map(([category, limits]) =>
          limitUsage({
            ...{ beneficiaryId, year, category, ...limits },
            careTypes: data.careTypes.filter((careType) => careType.category === category),
            care: sentRefunds(data, { beneficiaryId, year }),
          }),
        ),
      ),
    getGlobalPosition: (year) => ({
      householdId: data.household.id,
      year,
      ...totalsOf({ year }),
      byMember: data.household.members.map(({ id: beneficiaryId, fullName }) => ({
        beneficiaryId,
        beneficiaryName: fullName,
        ...totalsOf({ year, beneficiaryId }),
      })),
    }),
  };
}
