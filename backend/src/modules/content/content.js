import { AFTER_ALL, PAGE_SIZE, creationCursor, readCreationCursor, toPage } from '../../shared/paging.js';

// The scheme sets the order through its ids, where F2 comes before F10.
const BY_ID = 'order by length(id), id collate "C"';

/** Each text is in the language where the scheme translated it, and otherwise as it was given. */
const inLanguage = (rows, language) =>
  rows.map(({ translations, ...row }) => ({ ...row, ...translations[language] }));

const FAQ = `select id, topic, question, answer_markdown as "answerMarkdown", translations from faq where active ${BY_ID}`;
const CONTACTS = `select id, kind, label, value, hours, translations from contacts where active ${BY_ID}`;

export const listFaq = async (db, language) => inLanguage(await db.query(FAQ), language);

export const listContacts = async (db, language) => inLanguage(await db.query(CONTACTS), language);

/** Newest first. An article dated ahead stays out of sight until then. */
export async function listNews({ db, clock }, cursor, language) {
  const rows = await db.query(
    `select id, seq, title, summary, body, published_at as "publishedAt", translations from news
     where active and published_at <= $1 and (published_at, seq) < ($2, $3)
     order by published_at desc, seq desc limit ${PAGE_SIZE + 1}`,
    [clock.instant(), ...readCreationCursor(cursor, AFTER_ALL)],
  );
  return toPage(inLanguage(rows, language), PAGE_SIZE, ({ publishedAt, seq }) =>
    creationCursor({ createdAt: publishedAt, seq }),
  );
}
