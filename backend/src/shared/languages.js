import Negotiator from 'negotiator';

export const LANGUAGES = ['en', 'pt'];

/** The language that a request prefers; undefined leaves the scheme's texts as it gave them. */
export const languageOf = (request) =>
  new Negotiator(request)
    .languages()
    .map((tag) => tag.split('-')[0].toLowerCase())
    .find((language) => LANGUAGES.includes(language));
