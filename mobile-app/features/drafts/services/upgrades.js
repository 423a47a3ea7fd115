// Drafts that an earlier release stored, in today's form.
import { isOneInvoice } from '@beneficiary/rules';
import { randomUUID } from 'expo-crypto';

/** Form 1 let a draft hold several invoices. The later ones are read again, and so become drafts of their own. */
function upgradeFiles(files) {
  const first = files.find(({ invoice }) => invoice?.usable)?.invoice;
  return files.map(({ filled: _filled, invoice, ...file }) =>
    invoice?.usable && !isOneInvoice(first, invoice) ? file : { ...file, invoice },
  );
}

export function upgradeVersion1({ careTypeCode, overtaken, ...draft }) {
  const common = {
    ...draft,
    files: upgradeFiles(draft.files),
    evidence: {},
    refusals: [],
    // Its calls named no attempt. Closing a new one still tells whether they arrived.
    attemptId: draft.unconfirmed ? randomUUID() : null,
    failure: overtaken ? { code: 'already_sent', errors: [] } : null,
  };
  if (draft.kind === 'answer') return common;
  return {
    ...common,
    lines: [{ key: randomUUID(), careTypeCode, quantityText: '1', amountText: '' }],
    filled: Object.assign({}, ...draft.files.map(({ filled }) => filled)),
    replacesId: null,
    pile: null,
  };
}
