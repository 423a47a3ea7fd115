/** The column of `members` that holds each contact field's accepted value. */
export const CONTACT_COLUMNS = {
  email: 'email',
  mobile: 'mobile',
  addressLine: 'address_line',
  postcode: 'postcode',
  town: 'town',
  iban: 'iban',
  idDocType: 'id_doc_type',
  idDocNumber: 'id_doc_number',
  idDocExpiry: 'id_doc_expiry',
};

const ACTIVE_MEMBERS = `
  select m.id, m.role, m.full_name as "fullName", m.beneficiary_number as "beneficiaryNumber",
    m.birth_date as "birthDate", m.card_valid_until as "cardValidUntil", m.tax_id as "taxId",
    m.card_qr_payload as "cardQrPayload",
    ${Object.entries(CONTACT_COLUMNS).map(([field, column]) => `m.${column} as "${field}"`)},
    (select fields from contact_changes where member_id = m.id and state = 'pending') as pending
  from members m
  where m.household_id = $1 and m.active
  order by m.role desc, m.beneficiary_number`;

/** One row holds both a member and their contact data; the reply's schema picks each one's fields. */
function toMember(row, householdId) {
  const contact = { ...row, beneficiaryId: row.id, pendingChange: row.pending !== null };
  return Object.assign(row, { householdId, contact });
}

/** The active members, holder first. */
export async function listMembers(db, householdId) {
  const rows = await db.query(ACTIVE_MEMBERS, [householdId]);
  return rows.map((row) => toMember(row, householdId));
}

/** An active member's contact data, or undefined if the household has no such member. */
export async function findContact(db, householdId, memberId) {
  const members = await listMembers(db, householdId);
  return members.find(({ id }) => id === memberId.toLowerCase())?.contact;
}
