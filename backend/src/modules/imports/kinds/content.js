import { checkContactField, fieldErrors } from '@beneficiary/rules';
import { identifier, isPhone, line, oneOf, paragraphs } from '../reading/cells.js';
import { instant } from '../reading/dateCells.js';
import { active, optional, plainKind, required } from './columns.js';

const id = required('id', 'text', identifier);

// A tap calls or writes to the value, so it must be fit for that.
const CHANNEL_CHECKS = {
  phone: (value) => !isPhone(value) && 'phone_invalid',
  email: (value) => checkContactField('email', value),
  counter: () => null,
};

export const faq = plainKind('faq', {
  columns: [
    id,
    required('topic', 'text', line),
    required('question', 'text', line),
    required('answerMarkdown', 'text', paragraphs),
    active,
  ],
});

export const contacts = plainKind('contacts', {
  columns: [
    id,
    required('kind', 'text', oneOf(Object.keys(CHANNEL_CHECKS))),
    required('label', 'text', line),
    required('value', 'text', line),
    optional('hours', 'text', line),
    active,
  ],
  checkRow: ({ kind, value }) => fieldErrors({ value: CHANNEL_CHECKS[kind](value) }),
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
});
