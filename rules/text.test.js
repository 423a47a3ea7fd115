import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anyText, holdsFor } from './testing/properties.js';
import { fieldErrors, foldText, hasControlCharacters, singleSpaced, withoutSpaces } from './text.js';

test('searches ignore accents, case and spacing', () => {
  assert.equal(foldText('  CLÍNICA  São\u00a0Conceição '), 'clinica sao conceicao');
  assert.equal(foldText('E\u0301vora'), foldText('Évora'));
});

test('tidying twice changes nothing more', () => {
  for (const tidy of [foldText, singleSpaced, withoutSpaces])
    holdsFor(anyText, (text) => tidy(tidy(text)) === tidy(text));
});

test('the invisible marks that come with pasted text are dropped', () => {
  assert.equal(withoutSpaces('\u202a910 000 001\u202c'), '910000001');
  assert.equal(singleSpaced('FT\u200b 2026/15 \u200e'), 'FT 2026/15');
});

test('control characters are found', () => {
  assert.deepEqual(['a\u0000', '\u001b[2J', '\u009b', 'Rua 2.º Esq'].map(hasControlCharacters), [
    true,
    true,
    true,
    false,
  ]);
});

test('only the fields at fault are listed, in order', () => {
  assert.deepEqual(fieldErrors({ b: 'required', a: null, d: false, c: 'too_long' }), [
    { field: 'b', code: 'required' },
    { field: 'c', code: 'too_long' },
  ]);
});
