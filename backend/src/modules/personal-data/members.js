import { Problem, invalid } from '../../shared/errors.js';
import { isUuid } from '../../shared/uuid.js';

const noSuchMember = () => new Problem(404, 'not_found', 'There is no such member');
const alreadyErased = () => new Problem(409, 'already_erased', "That member's data has been erased");

const BY_NUMBER = `
  select (select id from members where beneficiary_number = $1),
    exists (select from erased_numbers where digest = erased($1)) as "wasErased"`;

/** A member's id, from that or from their beneficiary number. */
export async function idOfMember(db, name) {
  if (isUuid(name)) return name.toLowerCase();
  if (!/^\d{1,9}$/.test(name)) {
    throw invalid([{ field: 'memberId', code: 'invalid' }], 'That is neither an id nor a beneficiary number');
  }
  const [{ id, wasErased }] = await db.query(BY_NUMBER, [name.padStart(9, '0')]);
  if (!id) throw wasErased ? alreadyErased() : noSuchMember();
  return id;
}

/** The row of a member who has not been erased. */
export async function readMember(db, id) {
  const [member] = await db.query('select *, is_erased(beneficiary_number) from members where id = $1', [id]);
  if (!member) throw noSuchMember();
  if (member.is_erased) throw alreadyErased();
  return member;
}

const COUNTS = `
  select count(distinct r.id) as "requestCount", count(d.id) as "documentCount"
  from refunds r left join documents d on d.refund_id = r.id where member_id = $1`;

export async function describeMember(db, id) {
  const { full_name: fullName, beneficiary_number: beneficiaryNumber, active } = await readMember(db, id);
  const [counts] = await db.query(COUNTS, [id]);
  return { id, fullName, beneficiaryNumber, active, ...counts };
}
