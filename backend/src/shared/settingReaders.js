// Each reader turns an environment variable's text into its value, or throws what is wrong with it.
// No message repeats the text, which may be a secret.
import { isIP } from 'node:net';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_CHARACTERS = 8;

function demand(condition, complaint) {
  if (!condition) throw new Error(complaint);
}

const entriesOf = (text) =>
  text
    .split(',')
    .map((entry) => entry.trim())
    .filter(Boolean);
const isDistinct = (values) => new Set(values).size === values.length;

export const wholeNumber = (min, max) => (text) => {
  demand(/^\d+$/.test(text) && text >= min && text <= max, `must be a whole number from ${min} to ${max}`);
  return Number(text);
};

export const choice = (values) => (text) => {
  demand(values.includes(text), `must be one of ${values.join(', ')}`);
  return text;
};

export function databaseUrl(text) {
  demand(/^postgres(ql)?:\/\//.test(text), 'must look like postgres://user:password@host/database');
  return text;
}

/** Plain HTTP passes only on loopback, where nothing leaves the machine. */
export function secureOrigin(text) {
  const url = URL.parse(text);
  const isSecure =
    url?.protocol === 'https:' || (url?.protocol === 'http:' && LOOPBACK_HOSTS.includes(url.hostname));
  demand(isSecure && url.href === `${url.origin}/`, 'must be an https:// address with no path');
  return url.origin;
}

export function bucketName(text) {
  demand(
    /^[a-z0-9][a-z0-9.-]{1,61}[a-z0-9]$/.test(text),
    'must be 3 to 63 small letters, digits, dots or hyphens',
  );
  return text;
}

export function secret(text, whose = '') {
  demand(
    text.length >= MIN_SECRET_LENGTH && new Set(text).size >= MIN_DISTINCT_CHARACTERS,
    `${whose}must be ${MIN_SECRET_LENGTH} or more random characters; make some with \`openssl rand -hex 32\``,
  );
  return text;
}

export function operators(text) {
  const list = entriesOf(text).map(
    (entry) => /^(?<name>[^:]*[^:\s])\s*:\s*(?<token>[!-~]+)$/.exec(entry)?.groups,
  );
  demand(list.length > 0 && list.every(Boolean), 'must look like name:token,name:token');
  demand(isDistinct(list.map(({ token }) => token)), 'must give each operator a token of their own');
  return list.map(({ name, token }) => ({ name, token }));
}

export const operatorsWithSecrets = (text) =>
  operators(text).map(({ name, token }, index) => ({
    name,
    token: secret(token, `token number ${index + 1} `),
  }));

export function timeZone(text) {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: text }).resolvedOptions().timeZone;
  } catch {
    throw new Error('must be a time zone such as Europe/Lisbon');
  }
}

function isAddressRange(text) {
  const [address, bits = '1', ...rest] = text.split('/');
  const maxBits = { 4: 32, 6: 128 }[isIP(address)];
  return rest.length === 0 && /^\d+$/.test(bits) && bits >= 1 && bits <= maxBits;
}

export function proxies(text) {
  const list = entriesOf(text);
  demand(
    list.every((entry) => entry === 'loopback' || isAddressRange(entry)),
    "must list the proxies' addresses, such as loopback,10.0.0.0/24",
  );
  return list;
}
