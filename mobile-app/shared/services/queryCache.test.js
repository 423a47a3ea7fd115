import AsyncStorage from '@react-native-async-storage/async-storage';
import { limitsInUse, tariffFromReply, yearOf } from '@beneficiary/rules';
import { dehydrate } from '@tanstack/react-query';
import { careType, INES, makeRefund, today } from '../../testing/fixtures';
import released from '../../testing/released/0.1.0/phone.json';
import { queryClient, restoreQueryCache } from './queryCache';
import { writeRows } from './queryCacheRows';
import { useSessionStore } from './session/sessionStore';

const YEAR = yearOf(today());

const tariffOf = (length) => ({
  items: Array.from({ length }, (_, n) =>
    careType(`T${n}`, `Sessão de reabilitação 🦵 ${n}`, 'Fisiatria', 0.8, n),
  ),
  otherRows: [],
  categoryLimits: [],
  etag: `"${length}"`,
});

const save = () =>
  writeRows({ buster: `2:${INES.id}`, timestamp: Date.now(), clientState: dehydrate(queryClient) });
const held = (...queryKey) => queryClient.getQueryData(queryKey);

async function restart() {
  queryClient.clear();
  await restoreQueryCache();
}

async function storedBytes() {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const sizes = rows.map(([, text]) => Buffer.byteLength(text));
  return { largest: Math.max(...sizes), total: sizes.reduce((sum, size) => sum + size) };
}

beforeEach(() => useSessionStore.setState({ holderId: INES.id }));

test('a tariff of 8,000 care types comes back whole, from rows under 500 kB', async () => {
  queryClient.setQueryData(['tariff', YEAR], tariffOf(8000));
  await save();
  await restart();
  expect(held('tariff', YEAR)).toEqual(tariffOf(8000));
  expect((await storedBytes()).largest).toBeLessThan(500_000);
});

test('an unchanged tariff is not written again, and a changed one leaves no old row', async () => {
  queryClient.setQueryData(['tariff', YEAR], tariffOf(1500));
  await save();
  await restart();
  AsyncStorage.setItem.mockClear();
  queryClient.setQueryData(['faq'], ['An answer']);
  await save();
  expect(AsyncStorage.setItem.mock.calls.map(([key, text]) => [key, text.length < 2000])).toEqual([
    ['replies', true],
  ]);

  queryClient.setQueryData(['tariff', YEAR], tariffOf(100));
  await save();
  expect((await storedBytes()).total).toBeLessThan(40_000);
});

test('a save that is cut short leaves the one before it whole', async () => {
  queryClient.setQueryData(['tariff', YEAR], tariffOf(3000));
  await save();
  queryClient.setQueryData(['tariff', YEAR], tariffOf(3001));
  const setItem = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockImplementationOnce(setItem).mockRejectedValueOnce(new Error('Disk full'));
  await expect(save()).rejects.toThrow('Disk full');
  await restart();
  expect(held('tariff', YEAR)).toEqual(tariffOf(3000));
});

test('years no longer shown are dropped, and the least needed replies give way at 3 MB', async () => {
  const waiting = makeRefund({ state: 'awaiting_documents', createdAt: '2020-01-01T00:00:00.000Z' });
  const refunds = [waiting, ...Array.from({ length: 2000 }, () => makeRefund({ state: 'paid' }))];
  for (const year of [YEAR - 2, YEAR - 1, YEAR]) queryClient.setQueryData(['tariff', year], tariffOf(1500));
  queryClient.setQueryData(['household'], { members: [INES] }, { updatedAt: 1 });
  queryClient.setQueryData(
    ['knownRefunds'],
    Object.fromEntries(refunds.map((refund) => [refund.id, refund])),
  );
  for (const [age, refund] of refunds.entries())
    queryClient.setQueryData(['refund', refund.id], refund, { updatedAt: Date.now() - age * 1000 });
  for (let page = 0; page < 30; page += 1) queryClient.setQueryData(['news', page], ['News'.repeat(25_000)]);
  await save();
  await restart();

  const { largest, total } = await storedBytes();
  expect(largest).toBeLessThan(500_000);
  expect(total).toBeLessThan(3_000_000);
  expect([YEAR - 2, YEAR - 1, YEAR].map((year) => held('tariff', year)?.items.length)).toEqual([
    undefined,
    1500,
    1500,
  ]);
  expect(held('household').members).toEqual([INES]);
  expect(held('knownRefunds')[waiting.id]).toEqual(waiting);
  expect(held('refund', refunds.at(-1).id)).toBeUndefined();
});

test('of requests imported at one instant, the first that were listed are kept', async () => {
  const createdAt = '2026-01-01T00:00:00.000Z';
  const refunds = Array.from({ length: 600 }, () => makeRefund({ state: 'paid', createdAt }));
  queryClient.setQueryData(['knownRefunds'], Object.fromEntries(refunds.map((row) => [row.id, row])));
  await save();
  await restart();
  expect(Object.values(held('knownRefunds'))).toEqual(refunds.slice(0, 500));
});

test("another holder's replies are discarded, with every row", async () => {
  queryClient.setQueryData(['limits', YEAR], ['Private'.repeat(5000)]);
  await save();
  useSessionStore.setState({ holderId: 'someone else' });
  await restart();
  expect(held('limits', YEAR)).toBeUndefined();
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('repl'))).toEqual([]);
});

test("the replies of 0.1.0 open in today's shapes, and its limits are what the rules make of its requests", async () => {
  await AsyncStorage.setItem('replies', released.storage.replies);
  await restart();
  const old = JSON.parse(released.storage.replies).clientState.queries;
  const oldRows = old.find(({ queryKey }) => queryKey[0] === 'refunds').state.data.pages[0].items;
  const [{ ids }] = held('refunds', {}).pages;
  const rows = ids.map((id) => held('knownRefunds')[id]);
  expect(rows).toMatchObject(oldRows);

  const tariff = tariffFromReply(held('tariff', 2027));
  expect(tariff.limitsIn('Optical', 2027)).toEqual({ limitQty: null, limitCents: 18000, periodYears: 1 });
  const recounted = held('household').members.flatMap(({ id: beneficiaryId }) => {
    const care = rows
      .filter((row) => row.beneficiaryId === beneficiaryId)
      .flatMap(({ lineItems, state, careDate }) => lineItems.map((line) => ({ ...line, state, careDate })));
    return limitsInUse(care, { beneficiaryId, year: 2027, today: '2027-01-06', tariff });
  });
  expect(recounted).not.toEqual([]);
  expect(held('limits', 2027)).toEqual(recounted);
  expect(held('movements')).toHaveLength(2);
});
