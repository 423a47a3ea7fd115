import { asInstant } from '../../shared/database/index.js';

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

// Only the holder who asked is told: a member's next holder must not see the former one's IBAN.
const UNSEEN_OUTCOMES = `
  select coalesce(json_agg(json_build_object(
    'id', c.id, 'state', c.state, 'fields', c.fields, 'reason', c.reason,
    'decidedAt', ${asInstant('c.decided_at')}
  ) order by c.seq), '[]')
  from contact_changes c
  where c.member_id = m.id and c.state in ('accepted', 'refused') and not c.seen and c.entered_by = $2 and not c.lapsed`;

const ACTIVE_MEMBERS = `
  select m.id, m.household_id as "householdId", m.role, m.full_name as "fullName",
    m.beneficiary_number as "beneficiaryNumber", m.birth_date as "birthDate", m.tax_id as "taxId",
    m.card_valid_until as "cardValidUntil", m.card_qr_payload as "cardQrPayload",
    json_build_object(
      'beneficiaryId', m.id, 'pendingChange', p.id is not null, 'pending', p.fields,
      'outcomes', (${UNSEEN_OUTCOMES}),
      ${Object.entries(CONTACT_COLUMNS).map(([field, column]) => `'${field}', m.${column}`)}
    ) as contact
  from members m left join contact_changes p on p.member_id = m.id and p.state = 'pending'
  where m.household_id = $1 and m.active
  order by m.role desc, m.beneficiary_number`;

/** The active members, holder first. */
export const listMembers = (db, holder) => db.read(ACTIVE_MEMBERS, [holder.householdId, holder.id]);

/** An active member's contact data, or undefined unless `holder` holds that member's household. */
export async function findContact(db, holder, memberId) {
  const members = await listMembers(db, holder);
  if (!members.some(({ id, role }) => id === holder.id && role === 'holder')) return undefined;
  return members.find(({ id }) => id === memberId)?.contact;
}
