// The saved replies as rows of the phone's storage. Android reads at most 2 MB from a row, and has 6 MB for all of
// them, drafts included. Small replies share the main row. A large one, as the tariff is, lies apart in rows of its
// own, which are written only when it changes. The main row names them and is written last, so a crash mixes nothing.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { savedPartOf, worthSaving } from './queryCachePolicy';

const MAIN_ROW = 'replies';
const APART_PREFIX = 'reply:';
const APART_FROM_BYTES = 8_000;
const MAX_ROW_BYTES = 400_000;
const MAX_TOTAL_BYTES = 2_700_000;

/** All in ASCII, so that a character is a byte, and the text can be cut anywhere. */
const toAsciiJson = (value) =>
  JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

/** A reply's `{ text, rows }`, by its data, which the query cache replaces whenever it changes. */
const storedForms = new WeakMap();

function storedFormOf({ queryKey, state: { data } }) {
  if (!storedForms.has(data)) {
    const text = toAsciiJson(savedPartOf(queryKey, data));
    const count = text.length < APART_FROM_BYTES ? 0 : Math.ceil(text.length / MAX_ROW_BYTES);
    const name = count > 0 && APART_PREFIX + randomUUID();
    storedForms.set(data, { text, rows: Array.from({ length: count }, (_, part) => `${name}:${part}`) });
  }
  return storedForms.get(data);
}

/** The replies that fit, the most needed first. `entry` is a reply's text in the main row. */
function fitting(queries) {
  let [mainBytes, apartBytes] = [0, 0];
  return worthSaving(queries).flatMap((query) => {
    const { queryKey, queryHash, queryType, state } = query;
    const { text, rows } = storedFormOf(query);
    const isApart = rows.length > 0;
    // A failed refresh leaves the last good data, which is worth keeping; its error is not.
    const lastSuccess = { ...state, status: 'success', error: null, fetchFailureReason: null };
    const data = isApart ? undefined : savedPartOf(queryKey, state.data);
    const entry = toAsciiJson({ queryKey, queryHash, queryType, rows, state: { ...lastSuccess, data } });
    const [main, apart] = [mainBytes + entry.length, apartBytes + (isApart ? text.length : 0)];
    if (main > MAX_ROW_BYTES || main + apart > MAX_TOTAL_BYTES) return [];
    [mainBytes, apartBytes] = [main, apart];
    return { entry, text, rows };
  });
}

const rowsApart = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(APART_PREFIX));

export async function writeRows({ buster, timestamp, clientState }) {
  const replies = fitting(clientState.queries);
  const unneeded = new Set(await rowsApart());
  for (const { text, rows } of replies) {
    for (const [part, row] of rows.entries()) {
      const isStored = unneeded.delete(row);
      if (!isStored)
        await AsyncStorage.setItem(row, text.slice(part * MAX_ROW_BYTES, (part + 1) * MAX_ROW_BYTES));
    }
  }
  const queries = `[${replies.map(({ entry }) => entry).join(',')}]`;
  await AsyncStorage.setItem(
    MAIN_ROW,
    `{"buster":"${buster}","timestamp":${timestamp},"clientState":{"mutations":[],"queries":${queries}}}`,
  );
  if (unneeded.size > 0) await AsyncStorage.multiRemove([...unneeded]);
}

async function withItsData({ rows = [], ...query }) {
  if (rows.length === 0) return query;
  const parts = await Promise.all(rows.map((row) => AsyncStorage.getItem(row)));
  if (parts.includes(null)) return [];
  const text = parts.join('');
  const data = JSON.parse(text);
  storedForms.set(data, { text, rows });
  return { ...query, state: { ...query.state, data } };
}

/** What `writeRows` was last given, as far as it fitted; null if nothing was. */
export async function readRows() {
  const saved = JSON.parse(await AsyncStorage.getItem(MAIN_ROW));
  if (!saved) return null;
  const queries = (await Promise.all(saved.clientState.queries.map(withItsData))).flat();
  return { ...saved, clientState: { mutations: [], queries } };
}

export const removeRows = async () => AsyncStorage.multiRemove([MAIN_ROW, ...(await rowsApart())]);
