// The back office's side.
import { fieldErrors, hasControlCharacters, singleSpaced } from '@beneficiary/rules';
import { operatorActor } from '../../shared/actors.js';
import { Problem, assertValid, notFound } from '../../shared/errors.js';
import { BEFORE_ALL, PAGE_SIZE, creationCursor, readCreationCursor, toPage } from '../../shared/paging.js';
import { CONTACT_COLUMNS } from '../households/index.js';

const COLUMNS = Object.entries(CONTACT_COLUMNS);

const CHANGES = `
  select c.id, c.seq, c.state, c.fields, c.reason, c.created_at as "createdAt", m.id as "beneficiaryId",
    m.full_name as "beneficiaryName", m.beneficiary_number as "beneficiaryNumber",
    json_build_object(${COLUMNS.map(([field, column]) => `'${field}', m.${column}`)}) as current
  from contact_changes c join members m on m.id = c.member_id`;

const PENDING_CHANGES = `${CHANGES}
  where c.state = 'pending' and (c.created_at, c.seq) > ($1, $2)
  order by c.created_at, c.seq limit ${PAGE_SIZE + 1}`;

const CHANGE_BY_ID = `${CHANGES} where c.id = $1`;

const WRITE_CONTACT = `
  update members set ${COLUMNS.map(([, column], index) => `${column} = $${index + 2}`)} where id = $1`;

const NO_LONGER_PENDING = {
  replaced: 'The holder has replaced this change with another. List the changes again',
  withdrawn: 'The holder has withdrawn this change',
  accepted: 'This change was already accepted',
  refused: 'This change was already refused',
};

/** Oldest first. */
export async function listPendingChanges(db, cursor) {
  const rows = await db.query(PENDING_CHANGES, readCreationCursor(cursor, BEFORE_ALL));
  return toPage(rows, PAGE_SIZE, creationCursor);
}

/** Takes a pending change to `state`: `accepted`, which puts it into force, or `refused`, with any `reason`. */
export const decideChange = ({ db, clock }, { id, state, operator, reason: typed }) =>
  db.transaction(async (tx) => {
    const reason = singleSpaced(typed) || null;
    assertValid(fieldErrors({ reason: reason && hasControlCharacters(reason) && 'invalid_characters' }));
    // Whatever touches a member's change locks the member first.
    await tx.query(
      'select from members where id = (select member_id from contact_changes where id = $1) for no key update',
      [id],
    );
    const [change] = await tx.query(CHANGE_BY_ID, [id]);
    if (!change) throw notFound();
    if (change.state !== 'pending') throw new Problem(409, 'wrong_state', NO_LONGER_PENDING[change.state]);

    await tx.query(
      'update contact_changes set state = $2, decided_at = $3, decided_by = $4, reason = $5 where id = $1',
      [id, state, clock.instant(), operatorActor(operator), reason],
    );
    if (state === 'refused') return { ...change, state, reason };
    const current = { ...change.current, ...change.fields };
    await tx.query(WRITE_CONTACT, [change.beneficiaryId, ...COLUMNS.map(([field]) => current[field])]);
    return { ...change, state, current };
  });
