/** Zero-width and direction marks, which come along unseen when a value is pasted. */
const INVISIBLE_MARKS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

const visible = (text) => String(text ?? '').replace(INVISIBLE_MARKS, '');

export const withoutSpaces = (text) => visible(text).replace(/\s+/g, '');

export const singleSpaced = (text) => visible(text).replace(/\s+/g, ' ').trim();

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
