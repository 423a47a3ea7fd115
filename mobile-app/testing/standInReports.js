// The stand-in's calls that sum up the household's requests.
import { limitsInUse, movementKind, PENDING_STATES, sumOf, USED_STATES } from '@beneficiary/rules';
import { currentTariff, server, today } from './fixtures';
import { sentRefunds } from './standInRefunds';

const movementsOf = ({ id, beneficiaryId, beneficiaryName, careTypeName, lineItems, timeline }) =>
  timeline.map(({ state, event, amountCents, at }, index) => ({
    ...{ id: `${id}:${index}`, refundId: id, beneficiaryId, beneficiaryName, careTypeName },
    ...{ lineCount: lineItems.length, kind: movementKind(state, event), state, event, amountCents, at },
  }));

const refundsIn = (states, filters) => sentRefunds(filters).filter(({ state }) => states.includes(state));

const careOf = (beneficiaryId) =>
  refundsIn([...USED_STATES, ...PENDING_STATES], { beneficiaryId }).flatMap(
    ({ lineItems, state, careDate }) => lineItems.map((line) => ({ ...line, state, careDate })),
  );

const limitsOf = (beneficiaryId, year) =>
  limitsInUse(careOf(beneficiaryId), { beneficiaryId, year, today: today(), tariff: currentTariff() }).sort(
    (first, second) => first.category.localeCompare(second.category),
  );

function totalsOf(filters) {
  const used = refundsIn(USED_STATES, filters);
  return {
    expensesCents: sumOf(
      used.flatMap(({ lineItems }) => lineItems),
      'claimedCents',
    ),
    discountsCents: 0,
    refundedCents: sumOf(used, 'amountRefundedCents'),
  };
}

export const REPORT_CALLS = {
  listMovements: (limit) =>
    sentRefunds()
      .flatMap((refund) => movementsOf(refund).reverse())
      .sort((first, second) => second.at.localeCompare(first.at))
      .slice(0, limit),
  listLimits: (year) => server.household.members.flatMap(({ id }) => limitsOf(id, year)),
  getGlobalPosition: (year) => ({
    householdId: server.household.id,
    year,
    ...totalsOf({ year }),
    byMember: server.household.members.map(({ id: beneficiaryId, fullName }) => ({
      beneficiaryId,
      beneficiaryName: fullName,
      ...totalsOf({ year, beneficiaryId }),
    })),
  }),
};
