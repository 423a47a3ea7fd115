// A name that the scheme translated on any row is translated on all of them, so that past care reads the same.

/** The `field` of each row that has `keyOf(row)` in common, by language. */
function translationsBy(rows, field, keyOf) {
  const byKey = new Map();
  for (const row of rows) {
    const texts = byKey.get(keyOf(row)) ?? {};
    for (const [language, translated] of Object.entries(row.translations)) {
      if (translated[field]) texts[language] = translated[field];
    }
    byKey.set(keyOf(row), texts);
  }
  return byKey;
}

export function createTranslator({ careTypes, categoryLimits }) {
  const nameKey = ({ code, name }) => `${code}\n${name}`;
  const names = translationsBy(careTypes, 'name', nameKey);
  const namesOfRow = new Map(careTypes.map((row) => [row, names.get(nameKey(row))]));
  const categories = translationsBy(
    [...categoryLimits, ...careTypes],
    'category',
    ({ category }) => category,
  );
  return {
    careTypeName: (row, language) => namesOfRow.get(row)[language] ?? row.name,
    categoryName: (category, language) => categories.get(category)[language] ?? category,
  };
}
