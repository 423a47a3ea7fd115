import { fromBasisPoints } from '@beneficiary/rules';
import { compareNames } from '../../shared/ordering.js';

const COLUMNS = `code, name, category, rate_basis_points as "rateBasisPoints",
  cap_per_act_cents as "capPerActCents", annual_qty_limit as "annualQtyLimit", active`;

const IN_YEAR = `select ${COLUMNS} from care_types_in($1) where active`;
const ONE_IN_YEAR = `select ${COLUMNS} from care_type_in($1, $2)`;

const toCareType = ({ rateBasisPoints, ...row }) => ({
  ...row,
  refundRate: fromBasisPoints(rateBasisPoints),
});

export async function listCareTypes(db, year) {
  const rows = await db.query(IN_YEAR, [year]);
  return rows.map(toCareType).sort((first, second) => compareNames(first.name, second.name));
}

/** The care type as it stood in that year, even if retired. */
export async function findCareType(db, code, year) {
  const [row] = await db.query(ONE_IN_YEAR, [code, year]);
  return row && toCareType(row);
}
