// A fresh, migrated database: on the server that TEST_DATABASE_URL names, or else embedded.
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, readdir, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { MIGRATIONS_DIR, migrate, openDatabase } from '../shared/database/index.js';

const SERVER_URL = process.env.TEST_DATABASE_URL;
const ROOT = fileURLToPath(new URL('../../../', import.meta.url));

export const onPostgres = Boolean(SERVER_URL);

async function snapshotPath() {
  const sources = (await readdir(MIGRATIONS_DIR)).sort().map((name) => join(MIGRATIONS_DIR, name));
  const hash = createHash('sha256');
  for (const path of [...sources, join(ROOT, 'package.json')]) hash.update(await readFile(path));
  return join(ROOT, '.cache', `test-database-${hash.digest('hex').slice(0, 16)}.tar`);
}

/** Loading a snapshot takes a fifth of the time that making a database does. */
async function openEmbeddedMigrated() {
  const path = await snapshotPath();
  if (existsSync(path)) return openDatabase({ snapshot: new Blob([await readFile(path)]) });

  const db = await openDatabase();
  await migrate(db);
  const partial = `${path}.${randomUUID()}`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(partial, Buffer.from(await (await db.snapshot()).arrayBuffer()));
  await rename(partial, path);
  return db;
}

async function openOnServer() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const server = await openDatabase({ url: SERVER_URL, poolSize: 1, unhurried: true });
  await server.exec(`create database ${name} template template0 encoding 'UTF8'`);
  const url = Object.assign(new URL(SERVER_URL), { pathname: `/${name}` }).href;
  const db = await openDatabase({ url });

  async function close() {
    await db.close();
    await server.exec(`drop database ${name} with (force)`);
    await server.close();
  }
  return { ...db, url, close };
}

/** `dump` is what pg_dump wrote of an earlier release's database, to start from in place of an empty one. */
export async function openTestDatabase(dump) {
  if (!onPostgres && !dump) return openEmbeddedMigrated();
  const db = await (onPostgres ? openOnServer() : openDatabase());
  if (dump) await db.exec(`${dump}; reset search_path; reset check_function_bodies`);
  await migrate(db);
  return db;
}
