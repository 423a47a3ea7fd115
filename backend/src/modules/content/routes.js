import { singlePage } from '../../shared/paging.js';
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

export async function contentRoutes(app, { db, clock }) {
  app.get('/faq', {
    config: { access: 'public' },
    schema: { summary: 'Frequently asked questions', response: { 200: list(faqItem) } },
    handler: async () => singlePage(await listFaq(db)),
  });

  app.get('/contacts', {
    config: { access: 'public' },
    schema: { summary: 'Ways to reach the scheme', response: { 200: list(contactChannel) } },
    handler: async () => singlePage(await listContacts(db)),
  });

  app.get('/news', {
    config: { access: 'public' },
    schema: {
      summary: 'Published articles, newest first',
      querystring: object({}, { cursor }),
      response: { 200: list(newsItem) },
    },
    handler: ({ query }) => listNews({ db, clock }, query.cursor),
  });
}
