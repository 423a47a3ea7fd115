import { contactField, identifier, line, oneOf, paragraphs, phone } from '../parsing/cells.js';
import { instant } from '../parsing/dateCells.js';
import { active, optional, required } from './columns.js';
import { plainKind } from './plainKind.js';

const id = required('id', 'text', identifier);

// Tapping a contact dials or e-mails it, so the value must be a valid number or address.
const CHANNEL_READERS = { phone, email: contactField('email'), counter: line };

export const faq = plainKind('faq', {
  columns: [
    id,
    required('topic', 'text', line),
    required('question', 'text', line),
    required('answerMarkdown', 'text', paragraphs),
    active,
  ],
  translated: ['topic', 'question', 'answerMarkdown'],
});

export const contacts = plainKind('contacts', {
  columns: [
    id,
    required('kind', 'text', oneOf(Object.keys(CHANNEL_READERS))),
    required('label', 'text', line),
    required('value', 'text', (cell, { kind }) => (CHANNEL_READERS[kind] ?? line)(cell)),
    optional('hours', 'text', line),
    active,
  ],
  translated: ['label', 'hours'],
});

export const news = plainKind('news', {
  columns: [
    id,
    required('title', 'text', line),
    optional('summary', 'text', line),
    required('body', 'text', paragraphs),
    required('publishedAt', 'timestamptz', instant),
    active,
  ],
  translated: ['title', 'summary', 'body'],
});
