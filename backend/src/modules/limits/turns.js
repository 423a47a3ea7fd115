// Whatever adds to what a member has used takes its turn here first, and keeps it until its transaction ends.

// Approvals that waited out a long import would take every connection. They are answered "busy" instead.
const APPROVAL_PATIENCE = '3s';

/** For an approval: one member's take turns, and each must read the limits only once it has its turn. */
export async function lockMemberUsage(tx, memberId) {
  await tx.exec(`
    set local lock_timeout = '${APPROVAL_PATIENCE}';
    select pg_advisory_xact_lock_shared(hashtext('usage'));
    set local lock_timeout to default`);
  await tx.query('select pg_advisory_xact_lock(hashtextextended($1, 0))', [memberId]);
}

/** For an import of refunds, which may touch more members than could be locked one by one. */
export const lockAllUsage = (tx) => tx.exec(`select pg_advisory_xact_lock(hashtext('usage'))`);
