// The holder's side. A stored change is never edited: a new one has a new id, so that an operator's decision
// can only fall on the values that they saw.
import { isDeepStrictEqual } from 'node:util';
import { contactChanges, validateContactChanges } from '@beneficiary/rules';
import { Problem, assertValid, notFound } from '../../shared/errors.js';
import { findContact } from '../households/index.js';

/** The member's contact data, which nothing else can change until the transaction ends. */
async function lockContact(tx, holder, memberId) {
  await tx.query('select from members where id = $1 and household_id = $2 for no key update', [
    memberId,
    holder.householdId,
  ]);
  // Read after the lock, since an import that held it may have replaced the holder.
  const contact = await findContact(tx, holder, memberId);
  if (!contact) throw notFound();
  return contact;
}

const endPendingChange = (tx, memberId, state, at) =>
  tx.query(
    `update contact_changes set state = $2, decided_at = $3 where member_id = $1 and state = 'pending'`,
    [memberId, state, at],
  );

/** Asks for the fields of `edited` that differ from the accepted ones, and returns the member's contact data. */
export const requestChange = ({ db, clock }, holder, { beneficiaryId, ...edited }) =>
  db.transaction(async (tx) => {
    const contact = await lockContact(tx, holder, beneficiaryId);
    const fields = contactChanges(contact, edited);
    if (Object.keys(fields).length === 0) {
      throw new Problem(422, 'no_changes', 'Nothing differs from the accepted data');
    }
    assertValid(validateContactChanges(fields, { accepted: contact, today: clock.today() }));
    // A repeat keeps the first one's id and its place in the queue.
    if (isDeepStrictEqual(fields, contact.pending)) return contact;

    const now = clock.instant();
    await endPendingChange(tx, beneficiaryId, 'replaced', now);
    await tx.query('insert into contact_changes (member_id, fields, created_at) values ($1, $2, $3)', [
      beneficiaryId,
      JSON.stringify(fields),
      now,
    ]);
    return { ...contact, pendingChange: true, pending: fields };
  });

/** Returns the member's contact data. If an operator decided first, it holds that outcome. */
export const withdrawChange = ({ db, clock }, holder, beneficiaryId) =>
  db.transaction(async (tx) => {
    const contact = await lockContact(tx, holder, beneficiaryId);
    await endPendingChange(tx, beneficiaryId, 'withdrawn', clock.instant());
    return { ...contact, pendingChange: false, pending: null };
  });

/** Stops telling of a change's outcome, and returns its member's contact data. One still pending has none to see. */
export const markOutcomeSeen = ({ db }, holder, id) =>
  db.transaction(async (tx) => {
    const [change] = await tx.query(
      'select member_id from contact_changes where id = $1 and entered_by = $2',
      [id, holder.id],
    );
    if (!change) throw notFound();
    const contact = await lockContact(tx, holder, change.member_id);
    await tx.query(`update contact_changes set seen = true where id = $1 and state <> 'pending'`, [id]);
    return { ...contact, outcomes: contact.outcomes.filter((outcome) => outcome.id !== id) };
  });
