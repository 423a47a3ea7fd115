import { payeeOf } from '@beneficiary/rules';
import { fieldProblem } from '../../shared/errors.js';

const ACCOUNTS = `
  select id, role, iban from members where household_id = $1 and active and (id = $2 or role = 'holder')`;

/** The columns that send a request's refund to the account that its household gives now. */
export async function currentAccount(tx, { householdId, beneficiaryId }) {
  const people = await tx.query(ACCOUNTS, [householdId, beneficiaryId]);
  const payee = payeeOf(
    people.find(({ id }) => id === beneficiaryId),
    people.find(({ role }) => role === 'holder'),
  );
  if (!payee) throw fieldProblem(422, 'no_iban', 'iban', 'Neither the member nor the holder has an IBAN');
  return { iban: payee.iban, payee_id: payee.id };
}
