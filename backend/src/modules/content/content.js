import { AFTER_ALL, PAGE_SIZE, creationCursor, readCreationCursor, toPage } from '../../shared/paging.js';

// The scheme sets the order through its ids, where F2 comes before F10.
const BY_ID = 'order by length(id), id collate "C"';

export const listFaq = (db) =>
  db.query(`select id, topic, question, answer_markdown as "answerMarkdown" from faq where active ${BY_ID}`);

export const listContacts = (db) =>
  db.query(`select id, kind, label, value, hours from contacts where active ${BY_ID}`);

/** Newest first. An article dated ahead stays out of sight until then. */
export async function listNews({ db, clock }, cursor) {
  const rows = await db.query(
    `select id, seq, title, summary, body, published_at as "publishedAt" from news
     where active and published_at <= $1 and (published_at, seq) < ($2, $3)
     order by published_at desc, seq desc limit ${PAGE_SIZE + 1}`,
    [clock.instant(), ...readCreationCursor(cursor, AFTER_ALL)],
  );
  return toPage(rows, PAGE_SIZE, ({ publishedAt, seq }) => creationCursor({ createdAt: publishedAt, seq }));
}
