/** Zero-width and direction marks, joiners and variation selectors, which come along unseen when a value is pasted. */
const INVISIBLE_MARKS = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]|[\ufe00-\ufe0f]/g;
const HYPHENS = /[\u2010-\u2015\u2043\u2212\ufe58\ufe63\uff0d]/g;

const visible = (text) => String(text ?? '').replace(INVISIBLE_MARKS, '');

export const withoutSpaces = (text) => visible(text).replace(/\s+/g, '');

export const singleSpaced = (text) => visible(text).replace(/\s+/g, ' ').trim();

/** For numbers and codes, where a no-break hyphen, a dash or a minus sign can only mean a hyphen. */
export const plainHyphens = (text) => text.replace(HYPHENS, '-');

/** A number or a code, without spaces and with plain hyphens. */
export const compact = (text) => plainHyphens(withoutSpaces(text));

/** Text as searches compare it: no accents, no letter case, single spaces. */
export const foldText = (text) =>
  singleSpaced(
    text
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .toLowerCase(),
  );

// eslint-disable-next-line no-control-regex
export const hasControlCharacters = (text) => /[\u0000-\u001f\u007f-\u009f]/.test(text);

/** Turns `{ field: code or null }` into the `[{ field, code }]` that forms and the API both use. */
export const fieldErrors = (codeByField) =>
  Object.entries(codeByField)
    .filter(([, code]) => code)
    .map(([field, code]) => ({ field, code }));
