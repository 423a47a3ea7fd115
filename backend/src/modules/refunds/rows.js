// How a request is read. Its care type's name and category are those of the care date's year.

export const REFUND_COLUMNS = `
  r.id, r.seq, r.member_id as "beneficiaryId", m.full_name as "beneficiaryName", r.state, r.source,
  r.care_type_code as "careTypeCode", c.name as "careTypeName", c.category, r.care_date as "careDate",
  r.provider_tax_id as "providerTaxId", r.invoice_number as "invoiceNumber", r.quantity,
  r.amount_claimed_cents as "amountClaimedCents", r.amount_refunded_cents as "amountRefundedCents",
  r.rejection_reason as "rejectionReason", r.resendable, r.created_at as "createdAt", r.updated_at as "updatedAt"`;

/** Follows a `refunds r`, for the names in REFUND_COLUMNS. */
export const WITH_NAMES = `
  join members m on m.id = r.member_id
  cross join lateral care_type_in(r.care_type_code, r.care_year) c`;

/** Whose requests a query may touch: a household's own, or for the back office all that were sent. */
export const BACK_OFFICE = null;

/** Request $1, within the scope $2: a household's id, or BACK_OFFICE. */
export const ONE_IN_SCOPE = `
  r.id = $1 and case when $2::uuid is null then r.state <> 'draft' else r.household_id = $2 end`;
