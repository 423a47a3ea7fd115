// A key is noted as loose before its object is written, and the database keeps it so whenever no document names it.
// So a crash at any point leaves nothing that the sweep does not know of, and the bucket is never listed.
import { randomUUID } from 'node:crypto';
import { busy } from '../../shared/errors.js';

const SWEEP_BATCH = 20;

// Long enough for a write that was given up to have landed.
const NOTE = `insert into loose_objects (key, sweep_at) values ($1, now() + interval '1 hour')`;

const TAKE_DUE = `
  update loose_objects set doomed = true, sweep_at = now() + interval '5 minutes' where key in (
    select key from loose_objects where sweep_at <= now() limit ${SWEEP_BATCH} for update skip locked
  ) returning key`;

/** Writes a loose object → `{ key, sha256, sizeBytes }`. It uses `bytes` up. Call it outside any transaction. */
export async function putObject({ db, objectStore }, bytes) {
  const key = randomUUID();
  await db.query(NOTE, [key]);
  return { key, ...(await objectStore.put(key, bytes)) };
}

/** Hands those of `objects` that are still loose to the next sweep. */
export const abandonObjects = (db, objects) =>
  db.query('update loose_objects set sweep_at = now() where key = any ($1::uuid[])', [
    objects.map(({ key }) => key),
  ]);

function assertUndamaged(foundSha256, sha256) {
  if (!foundSha256.equals(sha256)) throw Object.assign(new Error(), { code: 'OBJECT_DAMAGED' });
}

/** Resolves to an object's bytes, or writes them to an open `file`. Throws unless they are those that were stored. */
export async function readObject({ objectStore }, { key, sha256 }, file) {
  if (!objectStore) throw busy(Object.assign(new Error(), { code: 'OBJECT_STORE_NOT_SET' }));
  const found = await objectStore.get(key, file);
  assertUndamaged(found.sha256, sha256);
  return found.bytes;
}

/** The same check, without keeping the bytes. */
export async function checkObject({ objectStore }, { key, sha256 }) {
  assertUndamaged(await objectStore.digest(key), sha256);
}

/** The only place that deletes objects. Nodes may run it together. */
export async function sweepObjects({ db, objectStore }) {
  if (!objectStore) return;
  for (let due = await db.query(TAKE_DUE); due.length > 0; due = await db.query(TAKE_DUE)) {
    const keys = due.map(({ key }) => key);
    await Promise.all(keys.map(objectStore.remove));
    await db.query('delete from loose_objects where key = any ($1::uuid[])', [keys]);
  }
}
