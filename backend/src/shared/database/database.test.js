import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { onPostgres, openTestDatabase } from '../../testing/index.js';
import { startRelay } from '../../testing/relay.js';
import { migrate, openDatabase } from './index.js';

const db = await openTestDatabase();
after(db.close);

const needsServer = { skip: !onPostgres && 'needs a PostgreSQL server' };

test('values read the same on both engines', async () => {
  const bytes = Buffer.from([0, 92, 255]);
  const rows = await db.query(
    `select '2027-03-28'::date as day, 5000000000::bigint as big, 1.5::numeric as part, $1::bytea as bytes,
       $2::jsonb as json, '2027-07-01 00:30:00+01'::timestamptz as whole,
       '2027-01-01 00:00:00.1234Z'::timestamptz as fine, $3::text[] as list`,
    [bytes, JSON.stringify([{ a: 1 }]), ['x,y', 'z']],
  );
  assert.deepEqual(rows, [
    {
      day: '2027-03-28',
      big: 5e9,
      part: 1.5,
      bytes,
      json: [{ a: 1 }],
      whole: '2027-06-30T23:30:00.000Z',
      fine: '2027-01-01T00:00:00.123Z',
      list: ['x,y', 'z'],
    },
  ]);
});

test('a transaction that throws changes nothing', async () => {
  const failing = db.transaction(async (tx) => {
    await tx.query(`insert into households (number) values ('gone')`);
    throw new Error('stop');
  });
  await assert.rejects(failing, /stop/);
  assert.deepEqual(await db.query('select id from households'), []);
});

test('reads made together each get their own rows, or their own fault', async () => {
  const texts = Array.from({ length: 100 }, (_, index) => (index % 7 === 0 ? 'no number' : String(index)));
  const outcomes = await Promise.allSettled(
    texts.map((text) => db.read('select $1::text::integer as n', [text])),
  );
  assert.deepEqual(
    outcomes.map(({ value, reason }) => value?.[0].n ?? reason.code),
    texts.map((text) => Number(text) || '22P02'),
  );
});

async function relayFor(t) {
  const relay = await startRelay(db.url);
  t.after(relay.close);
  return relay;
}

test('a lost database gives 503, and the pool recovers when it returns', needsServer, async (t) => {
  const relay = await relayFor(t);
  const node = await openDatabase({ url: relay.url });
  await Promise.all([node.query('select 1'), node.query('select 1')]);

  const interrupted = node.transaction(async (tx) => {
    await tx.query(`insert into households (number) values ('cut')`);
    relay.cut();
  });
  await assert.rejects(interrupted, { status: 503, code: 'busy' });
  await assert.rejects(node.query('select 1'), { status: 503 });
  await Promise.all([1, 2].map(() => assert.rejects(node.read('select 1'), { status: 503 })));

  relay.restore();
  assert.deepEqual(await node.query('select id from households'), []);
  await node.close();
});

test(
  'every read of a batch fails when its connection is lost, and later ones succeed',
  needsServer,
  async (t) => {
    const relay = await relayFor(t);
    const node = await openDatabase({ url: relay.url });
    await node.read('select 1');
    const reads = [1, 2, 3].map(() => node.read('select pg_sleep(1)'));
    setImmediate(relay.cut);
    await Promise.all(reads.map((read) => assert.rejects(read, { status: 503 })));

    relay.restore();
    assert.deepEqual(await node.read('select 1 as n'), [{ n: 1 }]);
    await node.close();
  },
);

test('silent connections give 503, let go of their locks, and are replaced', needsServer, async (t) => {
  const relay = await relayFor(t);
  const node = await openDatabase({ url: relay.url });
  await Promise.all([1, 2, 3, 4, 5].map(() => node.query('select pg_sleep(0.1)')));
  const addHousehold = `insert into households (number) values ('silent')`;

  const silenced = node.transaction(async (tx) => {
    await tx.query(addHousehold);
    relay.silence();
    relay.restore();
    await Promise.all([1, 2].map(() => assert.rejects(node.read('select 1'), { status: 503 })));
  });
  await assert.rejects(silenced, { status: 503 });
  await node.query(addHousehold);
  await node.query('delete from households');

  relay.silence();
  await assert.rejects(node.query('select 1'), { status: 503 });
  await node.close();
});

test('a slow statement is not taken for silence, but a wait for a lock ends', needsServer, async () => {
  await db.transaction(async (tx) => {
    await tx.exec('lock table households');
    await Promise.all([
      tx.query('select pg_sleep(6)'),
      assert.rejects(
        db.read('select from households'),
        ({ status, cause }) => status === 503 && cause.code === '55P03',
      ),
    ]);
  });
});

test('nodes that start together migrate once', needsServer, async () => {
  const applied = () => db.query('select version from schemaversion order by version');
  const expected = await applied();
  await db.exec('drop schema public cascade; create schema public');
  const nodes = await Promise.all([1, 2, 3, 4].map(() => openDatabase({ url: db.url })));
  await Promise.all(nodes.map(migrate)).finally(() => Promise.all(nodes.map((node) => node.close())));
  assert.deepEqual(await applied(), expected);
});
