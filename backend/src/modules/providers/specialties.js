// A specialty is shown in the reader's language, and can be asked for by any of its names.
import { foldText } from '@beneficiary/rules';
import { listSpecialties } from './search.js';

export const specialtyIn = (language, { specialty, translations }) =>
  translations[language]?.specialty ?? specialty;

/** The name under which the scheme gave the specialty that `name` is, or translates. */
export async function specialtyAsGiven(db, name) {
  if (!name) return name;
  const isNamed = ({ specialty }) => foldText(specialty) === foldText(name);
  const all = await listSpecialties(db);
  const found =
    all.find(isNamed) ?? all.find(({ translations }) => Object.values(translations).some(isNamed));
  return found?.specialty ?? name;
}
