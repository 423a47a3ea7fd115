// How a request is read. Its care types are named as the tariff had them on the care date.
import { referenceOf, sumOf } from '@beneficiary/rules';
import { asInstant } from '../../shared/database/index.js';
import { TARIFF_VERSION, currentTariff } from '../tariff/index.js';

export const LINE_FIGURES = `
  quantity, claimed_cents as "claimedCents", refunded_quantity as "refundedQuantity", refunded_cents as "refundedCents"`;

/** The lines of `refunds r`, as JSON. */
export const LINE_ITEMS = `(
  select json_agg(l) from (
    select care_type_code as "careTypeCode", ${LINE_FIGURES} from refund_lines where refund_id = r.id order by position
  ) l)`;

const SHOWN_CLAIM_COLUMNS = `
  r.id, r.member_id as "beneficiaryId", r.state, r.care_date as "careDate",
  r.provider_tax_id as "providerTaxId", r.invoice_number as "invoiceNumber", r.resendable,
  r.amount_claimed_cents as "amountClaimedCents", r.replaces_id as "replacesId", r.replaced_by_id as "replacedById"`;

/** The columns of `refunds r` that say what was claimed, and from whom. */
export const CLAIM_COLUMNS = `${SHOWN_CLAIM_COLUMNS}, r.household_id as "householdId"`;

/** The columns of `refunds r` that go into every reply as they are. */
export const SHOWN_COLUMNS = `
  ${SHOWN_CLAIM_COLUMNS}, r.source, (select full_name from members where id = r.member_id) as "beneficiaryName",
  r.amount_refunded_cents as "amountRefundedCents", r.rejection_reason as "rejectionReason",
  ${asInstant('r.created_at')} as "createdAt", ${asInstant('r.updated_at')} as "updatedAt"`;

export const REFUND_COLUMNS = `
  ${SHOWN_COLUMNS}, r.household_id as "householdId", r.seq, ${LINE_ITEMS} as "lineItems", ${TARIFF_VERSION}`;

/** Whose requests a query may touch: a household's own, or for the back office all that were sent. */
export const BACK_OFFICE = null;

/** Request $1, within the scope $2: a household's id, or BACK_OFFICE. */
export const ONE_IN_SCOPE = `
  r.id = $1 and case when $2::uuid is null then r.state <> 'draft' else r.household_id = $2 end`;

export const referenceIfSent = ({ state, seq }) => (state === 'draft' ? null : referenceOf(seq));

/** What a line says of its care type, which is a row of `tariff`. */
export const careTypeFields = (careType, tariff, language) => ({
  careTypeCode: careType.code,
  careTypeName: tariff.careTypeName(careType, language),
  category: careType.category,
});

/** Copies of rows that have `lineItems`, `careDate`, `seq` and TARIFF_VERSION, with what follows from those. */
export async function completeRows(db, rows, language) {
  if (rows.length === 0) return rows;
  const tariff = await currentTariff(db, rows[0]);
  return rows.map((row) => {
    for (const line of [...row.lineItems, ...(row.claimedLineItems ?? [])]) {
      Object.assign(
        line,
        careTypeFields(tariff.careTypeOn(line.careTypeCode, row.careDate), tariff, language),
      );
    }
    // The spec's care type is the first line's.
    const [{ careTypeCode, careTypeName, category }] = row.lineItems;
    const reference = referenceIfSent(row);
    const quantity = sumOf(row.lineItems, 'quantity');
    // A copy, since adding fields to the driver's own rows is slow.
    return Object.assign({ careTypeCode, careTypeName, category, reference, quantity }, row);
  });
}
