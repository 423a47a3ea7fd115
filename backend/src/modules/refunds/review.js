// A request with all that a decision needs.
import { PENDING_STATES, estimateRefund, linesToApprove } from '@beneficiary/rules';
import { usageForRequest } from '../limits/index.js';
import { currentTariff } from '../tariff/index.js';
import { findFlags } from './flags.js';
import { checkInvoice } from './invoiceChecks.js';
import { readRefund } from './queries.js';
import { BACK_OFFICE, REFUND_COLUMNS, completeRows } from './rows.js';
import { readSentInvoices } from './sentInvoices.js';

const MEMBER = `
  select id, role, active, full_name as "fullName",
    case when is_erased(beneficiary_number) then '—' else beneficiary_number end as "beneficiaryNumber",
    birth_date as "birthDate", card_valid_until as "cardValidUntil", tax_id as "taxId"
  from members where id = $1`;

const BY_IDS = `select ${REFUND_COLUMNS} from refunds r where id = any ($1::uuid[]) order by created_at, seq`;

/** `careType` and `limits` are the first line's, and `categoryLimits` every line's. */
async function assess(context, refund) {
  const tariff = await currentTariff(context.db);
  const isPending = PENDING_STATES.includes(refund.state);
  const usage = await usageForRequest(context, refund, tariff);
  const careTypes = refund.lineItems.map(({ careTypeCode }) =>
    tariff.careTypeOn(careTypeCode, refund.careDate),
  );
  const categoryLimits = [...new Set(careTypes.map(({ category }) => category))].map((name) =>
    usage.find(({ category }) => category === name),
  );
  const claim = { careDate: refund.careDate, lineItems: linesToApprove(refund, {}) };
  return {
    careType: { ...careTypes[0], categoryName: careTypes[0].category },
    limits: categoryLimits[0],
    categoryLimits,
    estimate: isPending ? estimateRefund(claim, { tariff, usage }) : null,
  };
}

/** Waits for the request's files to be read, so that no flag is missing. */
export async function readForDecision(context, operator, id) {
  const { db } = context;
  await readSentInvoices(context, id, operator);
  const refund = await readRefund(db, BACK_OFFICE, id);
  const [[member], assessment, { duplicate, similar }, flagsById] = await Promise.all([
    db.query(MEMBER, [refund.beneficiaryId]),
    assess(context, refund),
    checkInvoice(db, refund.householdId, refund),
    findFlags(db, [id]),
  ]);
  const findings = flagsById.get(id);
  return {
    ...{ ...refund, ...assessment, ...findings, member },
    similar: duplicate ? [duplicate, ...similar] : similar,
    sameInvoice: await completeRows(db, await db.query(BY_IDS, [findings.rivalIds])),
  };
}
