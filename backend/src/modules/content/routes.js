import { languageOf } from '../../shared/languages.js';
import { singlePage } from '../../shared/paging.js';
import { prepareReply, sendPrepared } from '../../shared/publicReplies.js';
import { cursor, instant, list, nullable, object, string } from '../../shared/schemas.js';
import { listContacts, listFaq, listNews } from './content.js';

const faqItem = object({ id: string, topic: string, question: string, answerMarkdown: string });
const contactChannel = object({
  id: string,
  kind: { ...string, description: 'phone, email or counter' },
  label: string,
  value: string,
  hours: nullable(string),
});
const newsItem = object({
  id: string,
  title: string,
  summary: nullable(string),
  body: string,
  publishedAt: instant,
});

/** A handler that sends what `read(language, query)` resolves to, with an ETag. */
const sending = (read) => async (request, reply) =>
  sendPrepared(request, reply, prepareReply(reply, await read(languageOf(request), request.query)));

export async function contentRoutes(app, { db, clock }) {
  app.get('/faq', {
    config: { access: 'public' },
    schema: { summary: 'Frequently asked questions', response: { 200: list(faqItem) } },
    handler: sending(async (language) => singlePage(await listFaq(db, language))),
  });

  app.get('/contacts', {
    config: { access: 'public' },
    schema: { summary: 'Ways to reach the scheme', response: { 200: list(contactChannel) } },
    handler: sending(async (language) => singlePage(await listContacts(db, language))),
  });

  app.get('/news', {
    config: { access: 'public' },
    schema: {
      summary: 'Published articles, newest first',
      querystring: object({}, { cursor }),
      response: { 200: list(newsItem) },
    },
    handler: sending((language, query) => listNews({ db, clock }, query.cursor, language)),
  });
}
