import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApp } from '../../testing/index.js';
import { migrate } from './index.js';
import { SCHEMA_VERSION } from './schemaVersion.js';

const { db, visitor, close } = await startTestApp();
after(close);

const isRefusal = (error) => (error.cause ?? error).code === '57P03';

test('a connection that names no schema, as those of 0.1.0 do, can write to no table', async () => {
  const tables = await db.query(
    `select tablename from pg_tables where schemaname = 'public' and tablename not in ('schemaversion', 'deployment')`,
  );
  assert.ok(tables.length > 20);
  for (const { tablename } of tables) {
    const writing = db.transaction((tx) =>
      tx.exec(`set local beneficiary.schema = ''; delete from ${tablename}`),
    );
    await assert.rejects(writing, isRefusal, tablename);
  }
});

test('on a newer schema a node does not start, and a running one is unhealthy and writes nothing', async () => {
  await db.query('insert into schemaversion (version) values ($1)', [SCHEMA_VERSION + 1]);
  await assert.rejects(migrate(db), /Install the newer release/);
  assert.equal((await visitor.get('/health')).status, 503);
  await assert.rejects(db.query(`insert into households (number) values ('late')`), isRefusal);
});
