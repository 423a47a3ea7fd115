// A household's requests, newest first. Parsing them only to write them out again was most of the call's time. So
// PostgreSQL writes what is stored as JSON, and the references and care types are added to that text.
import { referenceOf } from '@beneficiary/rules';
import { notFound } from '../../shared/errors.js';
import { AFTER_ALL, PAGE_SIZE, creationCursor, readCreationCursor, toPage } from '../../shared/paging.js';
import { TARIFF_VERSION, currentTariff } from '../tariff/index.js';
import { LINE_FIGURES, SHOWN_COLUMNS, careTypeFields } from './rows.js';

// JSON escapes these three, so no value can hold one.
const [BETWEEN_REQUESTS, BETWEEN_PARTS, WITHIN_LINE] = ['\n', '\t', '\v'];

const asJson = (columns) => `(select to_json(fields) from (select ${columns}) fields)`;

const OF_HOUSEHOLD = `
  select ${TARIFF_VERSION}, string_agg(
    concat_ws('${BETWEEN_PARTS}', r.seq, r.care_date, ${asJson(`${SHOWN_COLUMNS}, lines.quantity`)}, lines.text),
    '${BETWEEN_REQUESTS}' order by r.created_at desc, r.seq desc
  ) as text
  from (
    select * from refunds r
    where household_id = $1 and (created_at, seq) < ($2, $3) and state <> 'draft'
      and ($4::text is null or state = $4) and ($5::uuid is null or member_id = $5)
      and ($6::integer is null or care_year = $6)
      and ($7::text is null or (
        select bool_or(c.category = $7) from refund_lines, care_type_on(care_type_code, r.care_date) c
        where refund_id = r.id
      ))
    order by created_at desc, seq desc limit ${PAGE_SIZE + 1}
  ) r cross join lateral (
    select sum(quantity) as quantity, string_agg(
      concat_ws('${WITHIN_LINE}', to_json(care_type_code), ${asJson(LINE_FIGURES)}), '${BETWEEN_PARTS}' order by position
    ) as text
    from refund_lines where refund_id = r.id
  ) lines`;

/** An object's JSON without its braces, ready to be joined to another's. */
const fieldsOf = (json) => json.slice(1, -1);

// By the tariff's row, and then by language. An import brings new rows.
const careTypeTexts = new WeakMap();

function careTypeText(careType, tariff, language) {
  if (!careTypeTexts.has(careType)) careTypeTexts.set(careType, {});
  const texts = careTypeTexts.get(careType);
  return (texts[language] ??= fieldsOf(JSON.stringify(careTypeFields(careType, tariff, language))));
}

function requestJson([seq, careDate, stored, ...storedLines], tariff, language) {
  const lines = storedLines.map((line) => {
    const [code, figures] = line.split(WITHIN_LINE);
    return {
      figures,
      careType: careTypeText(tariff.careTypeOn(JSON.parse(code), careDate), tariff, language),
    };
  });
  const lineItems = lines.map(({ careType, figures }) => `{${careType},${fieldsOf(figures)}}`);
  const reference = referenceOf(Number(seq));
  return `{${fieldsOf(stored)},"reference":"${reference}",${lines[0].careType},"lineItems":[${lineItems}]}`;
}

async function assertMemberOf(db, householdId, memberId) {
  const rows = await db.read('select id from members where household_id = $1 and id = $2', [
    householdId,
    memberId,
  ]);
  if (rows.length === 0) throw notFound();
}

/** Resolves to a page, as JSON. */
export async function listHouseholdRefunds(db, householdId, filter, language) {
  const { cursor, state = null, beneficiaryId = null, year = null, category = null } = filter;
  const position = readCreationCursor(cursor, AFTER_ALL);
  const [row] = await db.read(OF_HOUSEHOLD, [householdId, ...position, state, beneficiaryId, year, category]);
  if (!row.text && beneficiaryId) await assertMemberOf(db, householdId, beneficiaryId);

  const tariff = await currentTariff(db, row);
  const requests = row.text?.split(BETWEEN_REQUESTS).map((text) => text.split(BETWEEN_PARTS)) ?? [];
  const cursorOf = ([seq, , stored]) => creationCursor({ ...JSON.parse(stored), seq });
  const { items, next } = toPage(requests, PAGE_SIZE, cursorOf);
  const texts = items.map((parts) => requestJson(parts, tariff, language));
  return `{"items":[${texts}],"next":${JSON.stringify(next)}}`;
}
