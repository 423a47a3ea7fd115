import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import en from './locales/en.json';
import pt from './locales/pt.json';

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const blanksOf = (texts) =>
  Object.fromEntries(flatten(texts).map(([key, text]) => [key, [...new Set(text.match(/{{\w+/g))].sort()]));

const source = ['features', 'navigation', 'shared']
  .map((folder) => path.join(__dirname, '..', folder))
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => path.join(folder, name)))
  .filter((file) => /(?<!\.test)\.jsx?$/.test(file))
  .map((file) => readFileSync(file, 'utf8'))
  .join('\n');

const keys = flatten(en).map(([key]) => key.replace(/_(one|other|zero)$/, ''));

test('English and Portuguese have the same texts, with the same blanks to fill', () => {
  expect(blanksOf(pt)).toEqual(blanksOf(en));
});

test('every text that the code names exists', () => {
  const named = [...source.matchAll(/\bt\(\s*'([\w.]+)'/g)].map(([, key]) => key);
  expect(named.length).toBeGreaterThan(0);
  expect(named.filter((key) => !keys.some((known) => known === key || known.startsWith(`${key}_`)))).toEqual(
    [],
  );
});

test('every text is named by the code, whole or by the start of a key that it builds', () => {
  const starts = [...source.matchAll(/`(\w+\.[\w.]*)\$\{/g)].map(([, start]) => start);
  const isNamed = (key) => source.includes(`'${key}'`) || starts.some((start) => key.startsWith(start));
  expect(keys.filter((key) => !isNamed(key))).toEqual([]);
});
