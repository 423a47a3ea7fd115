import { careTypes } from './careTypes.js';
import { categoryLimits } from './categoryLimits.js';
import { contacts, faq, news } from './content.js';
import { members } from './members.js';
import { networkCare, providers } from './network.js';
import { settledRefunds } from './settledRefunds.js';
import { supportBrackets } from './supportBrackets.js';

/**
 * In an order in which they can be loaded. A kind has:
 *
 * - `columns` of the file, values `derived` from them, and `checkRow(values)` for faults within one row;
 * - `prepare(tx)`, `checks` and `warnings`, which see all the staged rows;
 * - `kept`, which selects the values that an accepted change holds off;
 * - `holdsApprovalsFrom`, `checking` or `writing`, if approvals must wait for it;
 * - `target`: how they become rows of a table (see merging/merge.js).
 */
export const KINDS = {
  'care-types': careTypes,
  'category-limits': categoryLimits,
  members,
  'settled-refunds': settledRefunds,
  providers,
  'network-care': networkCare,
  'support-brackets': supportBrackets,
  faq,
  contacts,
  news,
};

export const IMPORT_KINDS = Object.keys(KINDS);
