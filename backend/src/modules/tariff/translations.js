// A name that the scheme translated on any row is translated on all of them, so that past care reads the same.

export function createTranslator({ careTypes, categoryLimits }) {
  const texts = new Map();
  const keyOf = (...parts) => parts.join('\n');
  for (const row of [...categoryLimits, ...careTypes]) {
    for (const [language, { name, category }] of Object.entries(row.translations)) {
      if (name) texts.set(keyOf(language, row.code, row.name), name);
      if (category) texts.set(keyOf(language, row.category), category);
    }
  }
  return {
    careTypeName: ({ code, name }, language) => texts.get(keyOf(language, code, name)) ?? name,
    categoryName: (category, language) => texts.get(keyOf(language, category)) ?? category,
  };
}
