/** Waits for any import, on any node, and holds off the next until the transaction ends. */
export const lockImports = (tx) => tx.exec(`select pg_advisory_xact_lock(hashtext('imports'))`);
