// Names that differ as a slip of the finger does. A slip in a category or a heading would otherwise lose a limit.
import { foldText } from '@beneficiary/rules';

const wordsOf = (name) => foldText(name).match(/[\p{L}\p{N}]+/gu) ?? [];

function sharedStart(first, second) {
  let length = 0;
  while (length < first.length && first[length] === second[length]) length += 1;
  return length;
}

const reversed = (word) => [...word].reverse().join('');

/** One letter added, lost, changed or swapped, or another ending. "Group A" and "Level 2" have no lookalikes. */
function isSlip(first, second) {
  if (first === second) return true;
  const start = sharedStart(first, second);
  if (start === 0 || Math.min(first.length, second.length) < 4 || /\d/.test(first + second)) return false;

  const rests = [first, second].map((word) => reversed(word.slice(start)));
  const [one, other] = rests.map((rest) => rest.slice(sharedStart(...rests)));
  return (
    (one.length <= 1 && other.length <= 1) ||
    (one.length === 2 && one === reversed(other)) ||
    (start >= 5 && rests.every((rest) => rest.length <= 3))
  );
}

/** The first of `names` that `name` may be a mistyping of. */
export function lookalikeOf(name, names) {
  const words = wordsOf(name);
  return names.find((known) => {
    const knownWords = wordsOf(known);
    if (knownWords.join('') === words.join('')) return true;
    return knownWords.length === words.length && words.every((word, at) => isSlip(word, knownWords[at]));
  });
}
