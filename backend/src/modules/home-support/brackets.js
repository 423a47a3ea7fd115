import { fromBasisPoints } from '@beneficiary/rules';

export async function listSupportBrackets(db) {
  const rows = await db.query(
    `select support_type as "supportType", income_from_cents as "incomeFromCents",
       income_to_cents as "incomeToCents", monthly_max_cents as "monthlyMaxCents",
       rate_basis_points as "basisPoints"
     from support_brackets order by support_type, income_from_cents`,
  );
  return rows.map(({ basisPoints, ...bracket }) => ({ ...bracket, rate: fromBasisPoints(basisPoints) }));
}
