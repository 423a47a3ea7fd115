// Whatever adds to what a member has used takes one of these locks first, and keeps it until its transaction ends.

/** For an approval. It must read the limits only after this, or two approvals could both take the last act. */
export async function lockMemberUsage(tx, memberId) {
  await tx.exec(`select pg_advisory_xact_lock_shared(hashtext('usage'))`);
  await tx.query('select pg_advisory_xact_lock(hashtextextended($1, 0))', [memberId]);
}

/** For an import, which may touch more members than could be locked one by one. */
export const lockAllUsage = (tx) => tx.exec(`select pg_advisory_xact_lock(hashtext('usage'))`);
