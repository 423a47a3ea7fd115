// The whole tariff, kept in memory. Each use asks the database for its version, so an import shows at once on every node.
import { createTariff, fromBasisPoints } from '@beneficiary/rules';
import { createTranslator } from './translations.js';

// One statement, so that the version is that of the rows.
const TARIFF = `
  select version,
    (select coalesce(json_agg(c order by "from"), '[]') from (
      select code, valid_from as "from", name, category, rate_basis_points as "rateBasisPoints",
        cap_per_act_cents as "capPerActCents", annual_qty_limit as "annualQtyLimit", period_years as "periodYears",
        requires, active, translations
      from care_types
    ) c) as "careTypes",
    (select coalesce(json_agg(l order by year), '[]') from (
      select category, year, limit_qty as "limitQty", limit_cents as "limitCents", period_years as "periodYears",
        translations
      from category_limits
    ) l) as "categoryLimits"
  from tariff_version`;

async function load(db) {
  const [rows] = await db.query(TARIFF);
  for (const careType of rows.careTypes) careType.refundRate = fromBasisPoints(careType.rateBasisPoints);
  return { ...rows, ...createTariff(rows), ...createTranslator(rows) };
}

let kept;
// By connection: a transaction must not wait for a load that is itself waiting for a connection.
const loads = new WeakMap();

/** A column that a query can add, to save `currentTariff` a round trip. */
export const TARIFF_VERSION = '(select version from tariff_version) as "tariffVersion"';

/** The rules' tariff, with its rows, its `version` and its translations. `row` may hold a TARIFF_VERSION just read. */
export async function currentTariff(db, row) {
  const { tariffVersion: version } = row ?? (await db.read(`select ${TARIFF_VERSION}`))[0];
  if (kept?.version === version) return kept;
  if (loads.get(db)?.version !== version) loads.set(db, { version, tariff: load(db) });
  try {
    return (kept = await loads.get(db).tariff);
  } finally {
    loads.delete(db);
  }
}
