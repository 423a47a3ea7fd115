// The holder's side. A stored change is never edited: a new one has a new id, so that an operator's decision
// can only fall on the values that they saw.
import { isDeepStrictEqual } from 'node:util';
import { contactChanges, validateContactChanges } from '@beneficiary/rules';
import { Problem, assertValid, notFound } from '../../shared/errors.js';
import { findContact } from '../households/index.js';

/** Asks for the fields of `edited` that differ from the accepted ones, and returns the member's contact data. */
export const requestChange = ({ db, clock }, holder, { beneficiaryId, ...edited }) =>
  db.transaction(async (tx) => {
    await tx.query('select from members where id = $1 and household_id = $2 for no key update', [
      beneficiaryId,
      holder.householdId,
    ]);
    // Read after the lock, since an import that held it may have replaced the holder.
    const contact = await findContact(tx, holder, beneficiaryId);
    if (!contact) throw notFound();

    const fields = contactChanges(contact, edited);
    if (Object.keys(fields).length === 0) {
      throw new Problem(422, 'no_changes', 'Nothing differs from the accepted data');
    }
    assertValid(validateContactChanges(fields, clock.today()));
    // A repeat keeps the first one's id and its place in the queue.
    if (isDeepStrictEqual(fields, contact.pending)) return contact;

    const now = clock.instant();
    await tx.query(
      `update contact_changes set state = 'replaced', decided_at = $2 where member_id = $1 and state = 'pending'`,
      [beneficiaryId, now],
    );
    await tx.query('insert into contact_changes (member_id, fields, created_at) values ($1, $2, $3)', [
      beneficiaryId,
      JSON.stringify(fields),
      now,
    ]);
    return { ...contact, pendingChange: true, pending: fields };
  });
