import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addHousehold, startTestApp } from '../../testing/index.js';
import { runOperatorCli } from '../../testing/runCli.js';

const server = await startTestApp();
after(server.close);

const changes = (...args) => runOperatorCli(server, 'changes', ...args);
const listedIds = async () => JSON.parse((await changes('list', '--json')).stdout).map(({ id }) => id);

async function ask(holder, fields) {
  await (await server.signIn(holder)).post('/contact-changes', { beneficiaryId: holder.id, ...fields });
}

test('an operator lists changes beside the values in force, and decides each once', async () => {
  assert.equal((await changes('list')).stdout, 'No pending changes.\n');
  const { holder } = await addHousehold(server.db, {
    holder: { fullName: 'Inês Exemplo', addressLine: 'Rua 1', postcode: '8000-001', town: 'Faro' },
  });
  await ask(holder, { town: 'Évora', email: 'ines@example.org' });
  const { stdout } = await changes('list');
  assert.match(stdout, /town +Faro +Évora/);
  assert.match(stdout, /email +\(empty\) +ines@example.org/);

  const [id] = await listedIds();
  assert.equal((await changes('accept', id)).stdout, `${id}, for Inês Exemplo, is now accepted\n`);
  const again = await changes('refuse', id);
  assert.deepEqual(
    [again.code, again.stderr],
    [1, 'error: This change was already accepted (wrong_state)\n'],
  );
});

test("a refusal's reason reaches the holder", async () => {
  const { holder } = await addHousehold(server.db);
  await ask(holder, { mobile: '910000001' });
  await changes('refuse', (await listedIds())[0], '--reason', 'Nobody answers this number');
  const { body } = await (await server.signIn(holder)).get('/household');
  assert.equal(body.members[0].contact.outcomes[0].reason, 'Nobody answers this number');
});

test('the list runs past one page, oldest first', async () => {
  const memberIds = [];
  for (let count = 0; count < 31; count += 1) {
    const { holder } = await addHousehold(server.db, { dependants: [] });
    await ask(holder, { mobile: '910000001' });
    memberIds.push(holder.id);
  }
  const listed = JSON.parse((await changes('list', '--json')).stdout);
  assert.deepEqual(
    listed.map(({ beneficiaryId }) => beneficiaryId),
    memberIds,
  );
  assert.match((await changes('refuse', listed[0].id)).stdout, /is now refused/);
});
