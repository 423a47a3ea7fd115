// A text's translations come in optional columns, such as `namePt`, and are stored by language and heading.
import { LANGUAGES } from '../../../shared/languages.js';
import { extra, required } from './columns.js';

const headingIn = ({ heading }, [initial, rest]) => heading + initial.toUpperCase() + rest;
const inEachLanguage = (texts) => texts.flatMap((text) => LANGUAGES.map((language) => [text, language]));

export const translationColumns = (texts) =>
  inEachLanguage(texts).map(([text, language]) => ({
    ...extra(required(headingIn(text, language), 'text', text.read), ''),
    isTranslation: true,
  }));

const stored = ({ heading }, language) => `t.translations #>> '{${language},${heading}}'`;

/** For staged row `s` and stored row `t`. A translation that the file leaves out lasts as long as its text does. */
export function translationsOf(texts) {
  const textIn = (language) => (text) =>
    `'${text.heading}', nullif(coalesce(s.${text.name}_${language},
      case when t.${text.name} = s.${text.name} then ${stored(text, language)} end), '')`;
  const languages = LANGUAGES.map(
    (language) =>
      `'${language}', nullif(jsonb_strip_nulls(jsonb_build_object(${texts.map(textIn(language))})), '{}')`,
  );
  return `jsonb_strip_nulls(jsonb_build_object(${languages}))`;
}

/** A warning. `pairs` joins staged rows `s` with the stored rows `t` that they replace. */
export function outdatedTranslations(texts, pairs) {
  const conditions = inEachLanguage(texts).map(
    ([text, language]) =>
      `(s.${text.name}_${language} is null and t.${text.name} is distinct from s.${text.name}
        and ${stored(text, language)} is not null)`,
  );
  return {
    sql: `select line from ${pairs} where ${conditions.join(' or ')}`,
    message:
      'A text changes and the file has no column for its translation, so the old translation is not shown.',
  };
}
