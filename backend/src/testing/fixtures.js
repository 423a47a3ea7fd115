// Made-up rows, written straight to the database.
import { FROM_THE_START, foldText, taxIdCheckDigit } from '@beneficiary/rules';

export const HOLDER_IBAN = 'PT50999900010000000000167';

const toColumn = (field) => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

export async function insert(db, table, row) {
  const fields = Object.keys(row);
  const [stored] = await db.query(
    `insert into ${table} (${fields.map(toColumn)}) values (${fields.map((_, index) => `$${index + 1}`)})
     returning *`,
    Object.values(row),
  );
  return { id: stored.id, ...row };
}

let serial = 0;

function addMember(db, fields) {
  serial += 1;
  const taxIdStart = String(28_000_000 + serial);
  return insert(db, 'members', {
    beneficiaryNumber: String(800_000_000 + serial),
    fullName: `Member ${serial}`,
    birthDate: '1980-01-01',
    cardValidUntil: '2035-12-31',
    nationalId: String(80_000_000 + serial),
    taxId: taxIdStart + taxIdCheckDigit(taxIdStart),
    ...fields,
  });
}

/** → `{ id, holder, dependants }`. Members take any column in camel case; the holder has an IBAN unless told. */
export async function addHousehold(db, { holder = {}, dependants = [{}] } = {}) {
  const { id } = await insert(db, 'households', { number: `T${(serial += 1)}` });
  const household = {
    id,
    holder: await addMember(db, { householdId: id, role: 'holder', iban: HOLDER_IBAN, ...holder }),
    dependants: [],
  };
  for (const fields of dependants) {
    household.dependants.push(await addMember(db, { householdId: id, role: 'dependant', ...fields }));
  }
  return household;
}

/** Takes any column in camel case, such as `periodYears` and `requires`. It holds `from` a date, or from the start. */
export const addCareType = (db, { from = FROM_THE_START, ...careType }) =>
  insert(db, 'care_types', {
    name: careType.code,
    rateBasisPoints: 8000,
    capPerActCents: 2000,
    validFrom: from,
    ...careType,
  });

export const addCategoryLimit = (db, limit) => insert(db, 'category_limits', limit);

export const addProvider = (db, provider) =>
  insert(db, 'providers', {
    ...provider,
    nameFolded: foldText(provider.name),
    specialtyFolded: foldText(provider.specialty),
  });

const CARE_TYPES = [
  ['CON-GP', 'General practice consultation', 'Consultations', 8000, 2000, null],
  ['PHY', 'Physiotherapy session', 'Therapies', 7000, 1200, 60],
  ['DEN-SC', 'Dental scaling', 'Dental', 8000, 2000, 2],
  ['DEN-FI', 'Dental filling', 'Dental', 8000, 2250, null],
  ['OPT', 'Glasses or contact lenses', 'Optical', 8000, 18_000, null],
];

const CATEGORY_LIMITS = [
  ['Consultations', 24, null],
  ['Therapies', 60, 60_000],
  ['Dental', 12, 30_000],
  ['Optical', null, 18_000],
];

/** A small tariff, with limits from 2026 on. */
export async function addTariff(db) {
  for (const [code, name, category, rateBasisPoints, capPerActCents, annualQtyLimit] of CARE_TYPES) {
    await addCareType(db, { code, name, category, rateBasisPoints, capPerActCents, annualQtyLimit });
  }
  for (const [category, limitQty, limitCents] of CATEGORY_LIMITS) {
    await addCategoryLimit(db, { category, year: 2026, limitQty, limitCents });
  }
}
