// How both engines read values, so that the same query gives the same rows on each.
import { SCHEMA_VERSION } from './schemaVersion.js';

export const TYPE_IDS = { bytea: 17, int8: 20, date: 1082, timestamptz: 1184, numeric: 1700 };

/** Every connection starts with this: the parsers below rely on it, and the schema refuses writes without it. */
export const CONNECTION_SETUP = `
  set time zone 'UTC'; set datestyle = 'ISO'; set bytea_output = 'hex'; set jit = off;
  set beneficiary.schema = ${SCHEMA_VERSION}`;

/** `2027-01-06 06:03:44.1+00` → `2027-01-06T06:03:44.100Z`, without the cost of a Date. */
function toIsoInstant(text) {
  const fraction = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${fraction}Z`;
}

/** The same in SQL, for an instant inside JSON, which no parser sees. */
export const asInstant = (column) => `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

export const PARSERS = {
  [TYPE_IDS.bytea]: (text) => Buffer.from(text.slice(2), 'hex'),
  [TYPE_IDS.int8]: Number,
  [TYPE_IDS.numeric]: Number,
  [TYPE_IDS.date]: (text) => text,
  [TYPE_IDS.timestamptz]: toIsoInstant,
};
