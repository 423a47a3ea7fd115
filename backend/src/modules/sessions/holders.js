import { tidyNationalId } from '@beneficiary/rules';
import { Problem } from '../../shared/errors.js';

export const notAHolder = () => new Problem(403, 'not_a_holder', "Only a household's holder can sign in");

/** The id of the one active holder with that `nationalId` or, without one, that `taxId`; else null. */
export async function findHolderId(db, { nationalId, taxId }) {
  if (!nationalId && !taxId) return null;
  const [condition, value] = nationalId
    ? ['national_id = $1', tidyNationalId(nationalId)]
    : ['tax_id = $1', taxId];
  const holders = await db.query(`select id from members where ${condition} and role = 'holder' and active`, [
    value,
  ]);
  return holders.length === 1 ? holders[0].id : null;
}
