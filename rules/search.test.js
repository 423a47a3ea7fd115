import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { careTypeTexts, createSearch, searchWords } from './search.js';
import { anyText, holdsFor } from './testing/properties.js';

const CARE_TYPES = [
  ['RX-12', 'Radiografia do joelho', 'Imagem'],
  ['ECO-2', 'Ecografia do joelho, com Doppler', 'Imagem'],
  ['ECO-1', 'Ecografia do joelho', 'Imagem'],
  ['OPT-L', 'Lentes para óculos', 'Ótica'],
  ['OPT', 'Óculos graduados', 'Ótica'],
  ['PRO', 'Prótese (joelho/anca)', 'Ortopedia'],
  ['CON', 'Consulta de ortopedia', 'Consultas'],
].map(([code, name, categoryName]) => ({ code, name, categoryName }));

const codesFor = (typed) => createSearch(CARE_TYPES, careTypeTexts)(typed).map(({ code }) => code);

test('the beginnings of words match in any order, whatever their case and accents', () => {
  for (const typed of ['ecografia joelho', ' JOELHO,  eco ', 'joe écog'])
    assert.deepEqual(codesFor(typed), ['ECO-1', 'ECO-2']);
  assert.deepEqual(codesFor('anca protese'), ['PRO']);
  assert.deepEqual(codesFor('grafia'), []);
  assert.deepEqual(codesFor('ecografia ombro'), []);
});

test('a code is found with or without its punctuation, and before longer ones', () => {
  for (const typed of ['RX-12', 'rx12', 'rx 1', 'RX\u201112']) assert.deepEqual(codesFor(typed), ['RX-12']);
  assert.deepEqual(codesFor('opt'), ['OPT', 'OPT-L']);
});

test('a name that begins so comes first, and a match in the name before one in the category', () => {
  assert.deepEqual(codesFor('oculos'), ['OPT', 'OPT-L']);
  assert.deepEqual(codesFor('ortopedia').sort(), ['CON', 'PRO']);
  assert.deepEqual(codesFor('ortoped'), ['CON', 'PRO']);
});

test('with no word typed, everything is found in its own order', () => {
  for (const typed of ['', '  ', '(*']) assert.equal(codesFor(typed).length, CARE_TYPES.length);
  assert.equal(codesFor('')[0], 'RX-12');
});

test('it finds exactly the items that have a word beginning with each word typed', () => {
  const text = fc.oneof(anyText, fc.string({ unit: fc.constantFrom(...'aábç -.\n\u0001') }));
  holdsFor(fc.array(fc.array(text, { minLength: 1, maxLength: 3 })), text, (items, typed) => {
    const hasWord = (texts, start) => texts.flatMap(searchWords).some((word) => word.startsWith(start));
    const expected = items.filter((texts) => searchWords(typed).every((start) => hasWord(texts, start)));
    const found = createSearch(items, (texts) => texts)(typed);
    assert.equal(found.length, expected.length);
    assert.ok(found.every((item) => expected.includes(item)));
  });
});
