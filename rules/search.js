// Every search: the beginnings of words, in any order, whatever their case and accents, with the best match first.
import { foldText } from './text.js';

// Spaces, and the punctuation and symbols of Latin text.
const BETWEEN_WORDS = /[ -/:-@[-`{-\u00bf\u2010-\u2bff]+/g;
const BETWEEN_TEXTS = '\u0001';

/** Each text as ` its words `. They are folded in one go, since on Android each `normalize` is a call into Java. */
function spacedWords(texts) {
  const joined = texts.map((text) => (text ?? '').replaceAll(BETWEEN_TEXTS, ' ')).join(` ${BETWEEN_TEXTS} `);
  return ` ${foldText(joined)} `.replace(BETWEEN_WORDS, ' ').split(BETWEEN_TEXTS);
}

/** The words of a text, as searches compare them. */
export const searchWords = (text) => spacedWords([text])[0].split(' ').filter(Boolean);

function indexItems(items, textsOf) {
  const textsByItem = items.map(textsOf);
  const spaced = spacedWords(textsByItem.flat());
  let taken = 0;
  return items.map((item, position) => {
    const texts = spaced.slice(taken, (taken += textsByItem[position].length));
    return { item, texts, allTexts: texts.join('') };
  });
}

/** Lower is better. Each figure counts only where those before it tie. */
function rank({ texts }, starts, phrase) {
  let laterTexts = 0;
  let unfinishedWords = 0;
  for (const start of starts) {
    const position = texts.findIndex((text) => text.includes(start));
    laterTexts += position;
    if (!texts[position].includes(`${start} `)) unfinishedWords += 1;
  }
  const isExact = texts.includes(`${phrase} `);
  return [isExact ? 0 : 1, laterTexts, texts[0].startsWith(phrase) ? 0 : 1, unfinishedWords, texts[0].length];
}

function byRank({ figures: first }, { figures: second }) {
  let position = 0;
  while (position < first.length - 1 && first[position] === second[position]) position += 1;
  return first[position] - second[position];
}

/**
 * Gives `search(typed)`, which returns the items that match; all of them, in their order, if no word is typed.
 * `textsOf(item)` lists an item's texts, its name first. Keep the function: it reads the items on its first use.
 */
export function createSearch(items, textsOf) {
  let index;
  return function search(typed) {
    const starts = searchWords(typed).map((word) => ` ${word}`);
    if (starts.length === 0) return items;
    const phrase = starts.join('');
    index ??= indexItems(items, textsOf);
    return index
      .filter(({ allTexts }) => starts.every((start) => allTexts.includes(start)))
      .map((entry) => ({ item: entry.item, figures: rank(entry, starts, phrase) }))
      .sort(byRank)
      .map(({ item }) => item);
  };
}

/** A care type is found by its name, its category, and its code with or without the punctuation. */
export const careTypeTexts = ({ name, code, categoryName }) => [
  name,
  code,
  code.replace(BETWEEN_WORDS, ''),
  categoryName,
];
