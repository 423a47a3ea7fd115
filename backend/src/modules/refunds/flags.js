import { USED_STATES, flagsOf, invoiceTotal, requiredEvidence, sumOf, tightest } from '@beneficiary/rules';
import { currentTariff } from '../tariff/index.js';
import { CLAIM_COLUMNS, LINE_ITEMS } from './rows.js';

/** Whether the owner of the IBAN of `refunds r` has left the scheme or the household since. */
export const PAYEE_RETIRED = `exists (
  select from members p where p.id = r.payee_id and not (p.active and p.household_id = r.household_id))`;

/**
 * Whether `refunds r` bears on the invoice of `refunds asked`. A rejected request's code still gives the total to its
 * own household, but not to another, which a false code could otherwise block for good.
 */
export const BEARS_ON_INVOICE = `
  r.invoice_key in (asked.invoice_key, erased(asked.invoice_key)) and r.provider_tax_id = asked.provider_tax_id
  and r.state <> 'draft' and (r.state <> 'rejected' or r.household_id = asked.household_id)`;

const INVOICE_FACTS = `
  ${CLAIM_COLUMNS}, ${LINE_ITEMS} as "lineItems", r.erased_invoice_total_cents as "erasedTotalCents",
  (select coalesce(json_agg(invoices), '[]') from documents where refund_id = r.id) as readings`;

const FACTS = `
  select ${INVOICE_FACTS}, r.source, r.evidence, r.claimed_lines as "claimedLineItems",
    ${PAYEE_RETIRED} as "payeeRetired",
    array(select tax_id from members where household_id = r.household_id or id = r.member_id) as "householdTaxIds",
    (select coalesce(json_agg(other), '[]') from (
      select ${INVOICE_FACTS} from refunds r where ${BEARS_ON_INVOICE} and r.id <> asked.id
    ) other) as others
  from refunds asked cross join lateral (select asked.*) r where asked.id = any ($1::uuid[])`;

const withInvoices = (request) => ({
  ...request,
  invoices: request.readings.flatMap((codes) => codes ?? []),
});

function findingsOf(facts, tariff) {
  const claim = { careDate: facts.careDate, lineItems: facts.claimedLineItems ?? facts.lineItems };
  const missingEvidence = requiredEvidence(claim, tariff).filter((kind) => !facts.evidence[kind]);
  const request = { ...withInvoices(facts), missingEvidence };
  const others = facts.others.map(withInvoices);
  const rivals = others.filter(({ state }) => state !== 'rejected');
  const invoiceTotalCents = tightest(
    invoiceTotal(request, others),
    ...others.map((other) => other.erasedTotalCents),
  );
  const approvedLines = rivals
    .filter(({ state }) => USED_STATES.includes(state))
    .flatMap((rival) => rival.lineItems);
  return {
    flags:
      facts.source === 'app'
        ? flagsOf(request, { rivals, invoiceTotalCents, householdTaxIds: facts.householdTaxIds })
        : [],
    filesRead: !facts.readings.includes(null),
    missingEvidence,
    invoices: request.invoices,
    invoiceTotalCents,
    approvedElsewhereCents: sumOf(approvedLines, 'claimedCents'),
    rivalIds: rivals.map(({ id }) => id),
  };
}

/** Each request's flags and what lies behind them, by its id. Until `filesRead`, some may be missing. */
export async function findFlags(db, ids) {
  const rows = await db.query(FACTS, [ids]);
  const tariff = await currentTariff(db);
  return new Map(rows.map((facts) => [facts.id, findingsOf(facts, tariff)]));
}
