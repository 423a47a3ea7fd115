import { existsSync } from 'node:fs';
import { access, constants, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

const PRIVATE_AND_NEW = { flag: 'wx', mode: 0o600 };

const nameTaken = (path) => new Error(`${path} exists already. Choose another name with --out.`);

/** Finds the usual faults of a path before a run is started for it. */
export async function assertCanSave(path) {
  if (existsSync(path)) throw nameTaken(path);
  await access(dirname(path), constants.W_OK).catch(({ code }) => {
    throw new Error(`Cannot write in the folder ${dirname(path)} (${code}). Choose another with --out.`);
  });
}

/** The file gets its name only once it is whole, so that half a run never goes to the bank. → its path. */
export async function saveRunFile(client, run, path = `payment-run-${run.id}.csv`) {
  await assertCanSave(path);
  const partial = `${path}.${process.pid}.partial`;
  try {
    await writeFile(partial, await client.download(`/payments/${run.id}/file`), PRIVATE_AND_NEW);
    // Claims the name, which something else may have taken meanwhile.
    await writeFile(path, '', PRIVATE_AND_NEW);
    await rename(partial, path);
  } finally {
    await rm(partial, { force: true });
  }
  return path;
}
