/** Text as searches compare it: no accents, no letter case, single spaces. */
export const foldText = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();

export const withoutSpaces = (text) => String(text ?? '').replace(/\s+/g, '');

export const singleSpaced = (text) =>
  String(text ?? '')
    .replace(/\s+/g, ' ')
    .trim();

// eslint-disable-next-line no-control-regex
export const hasControlCharacters = (text) => /[\u0000-\u001f\u007f-\u009f]/.test(text);

/** Turns `{ field: code or null }` into the `[{ field, code }]` that forms and the API both use. */
export const fieldErrors = (codeByField) =>
  Object.entries(codeByField)
    .filter(([, code]) => code)
    .map(([field, code]) => ({ field, code }));
