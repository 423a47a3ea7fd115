import { asInstant } from '../../shared/database/index.js';
import { notFound } from '../../shared/errors.js';
import { MOVEMENT_CENTS } from './movements.js';
import { ONE_IN_SCOPE, REFUND_COLUMNS, completeRows } from './rows.js';

const DETAIL = `
  select ${REFUND_COLUMNS}, r.claimed_lines as "claimedLineItems", r.iban, r.evidence,
    (select json_agg(calculation order by position) from refund_lines where refund_id = r.id) as calculations,
    (select full_name from members where id = r.payee_id) as "payeeName",
    r.checked_flags as "checkedFlags", r.payment_run_id as "paymentRunId",
    (select coalesce(json_agg(t), '[]') from (
      select state, event, ${asInstant('at')} as at, message, actor, ${MOVEMENT_CENTS} as "amountCents"
      from movements v where refund_id = r.id order by id
    ) t) as timeline,
    (select coalesce(json_agg(d), '[]') from (
      select id, refund_id as "refundId", file_name as "fileName", mime_type as "mimeType",
        size_bytes as "sizeBytes", ${asInstant('uploaded_at')} as "uploadedAt"
      from documents where refund_id = r.id order by seq
    ) d) as documents
  from refunds r where ${ONE_IN_SCOPE}`;

const NO_CALCULATION = {
  decidedBy: null,
  refundRate: null,
  capPerActCents: null,
  formulaCents: null,
  allowedCents: null,
};

export async function readRefund(db, scope, id, language) {
  const [refund] = await completeRows(db, await db.read(DETAIL, [id, scope]), language);
  if (!refund) throw notFound();
  refund.lineItems.forEach((line, index) =>
    Object.assign(line, refund.calculations[index] ?? NO_CALCULATION),
  );
  return refund;
}
