// Refunds that the scheme paid outside the app. They are facts, so neither the deadline nor a limit is checked.
import { ANONYMOUS_BUYER_TAX_ID, fieldErrors, invoiceKey } from '@beneficiary/rules';
import { settledLines } from '../merging/settledLines.js';
import {
  beneficiaryNumber,
  claimedEuros,
  euros,
  identifier,
  invoiceNumber,
  quantity,
  taxId,
} from '../parsing/cells.js';
import { date } from '../parsing/dateCells.js';
import { active, check, checkEach, extra, knownMember, needsEveryRow, NOW, required } from './columns.js';
import { ERASED_REFUNDS, leaveOut, leftOutWarning, ROWS_OF_ERASED } from './erasedMembers.js';

const MAX_LINES = 200;

const REFUND_KEY = 'beneficiary_number, provider_tax_id, invoice_key, care_date';
// The offset makes PostgreSQL look by member. By number alone it is slow where old records all have one, such as 0.
const SAME_INVOICE = `
  join members m using (beneficiary_number)
  join lateral (
    select * from refunds where member_id = m.id and provider_tax_id = s.provider_tax_id and invoice_key = s.invoice_key
      and state <> 'draft' and not resendable offset 0
  ) r on true`;

/** Of two stored lines of one care type, a single row could mean either. */
const LINES_LEFT_OUT = `
  select s.line, count(*) as detail
  from (
    select ${REFUND_KEY}, care_type_code, min(line) as line, count(*) as given from staged
    group by ${REFUND_KEY}, care_type_code
  ) s ${SAME_INVOICE} and r.source = 'import' and r.care_date = s.care_date
  join refund_lines l on l.refund_id = r.id and l.care_type_code = s.care_type_code
  group by s.line, s.given having count(*) > s.given`;

export const settledRefunds = {
  columns: [
    required('beneficiaryNumber', 'text', beneficiaryNumber),
    required('careTypeCode', 'text', identifier),
    required('careDate', 'date', date),
    required('providerTaxId', 'text', taxId),
    required('invoiceNumber', 'text', invoiceNumber),
    extra(required('quantity', 'integer', quantity), 1),
    required('amountClaimed', 'integer', claimedEuros, 'claimed_cents'),
    required('amountRefunded', 'integer', euros, 'refunded_cents'),
    required('paidOn', 'date', date),
    extra(active, true),
  ],
  derived: [{ name: 'invoice_key', type: 'text', from: (row) => invoiceKey(row.invoiceNumber) }],
  checkRow: (row) =>
    fieldErrors({
      providerTaxId: row.providerTaxId === ANONYMOUS_BUYER_TAX_ID && 'tax_id_is_buyers',
      amountRefunded: row.amountRefunded > row.amountClaimed && 'amount_above_claimed',
    }),
  prepare: (tx) => leaveOut(tx, `${ROWS_OF_ERASED} union ${ERASED_REFUNDS}`),
  checks: [
    knownMember,
    checkEach(
      'unknown_care_type',
      'careTypeCode',
      'not exists (select from care_types where code = care_type_code and valid_from <= care_date)',
    ),
    checkEach('paid_before_care', 'paidOn', 'paid_on < care_date'),
    checkEach('date_future', 'paidOn', `paid_on > ${NOW}::date`),
    check(
      'duplicate_invoice',
      'invoiceNumber',
      `select line, '' as detail from staged s ${SAME_INVOICE} where r.source = 'app'`,
    ),
    check(
      'too_many_lines',
      'invoiceNumber',
      `select min(line) as line, ${MAX_LINES} as detail from staged group by ${REFUND_KEY} having count(*) > ${MAX_LINES}`,
    ),
    needsEveryRow(check('lines_left_out', 'careTypeCode', LINES_LEFT_OUT)),
  ],
  warnings: [
    leftOutWarning(),
    {
      sql: `select line from staged s ${SAME_INVOICE} and r.source = 'import' and r.care_date = s.care_date
        join refund_lines l on l.refund_id = r.id and l.care_type_code = s.care_type_code
        where s.active is not false group by line having not bool_or(l.claimed_cents = s.claimed_cents)`,
      message:
        'This row changes the amount of a line already imported. If it is a second line of that care type, give both.',
    },
    {
      sql: `select distinct line from (
          select *, array_agg(care_date) over (partition by beneficiary_number, provider_tax_id, invoice_key) as dates
          from staged
        ) s ${SAME_INVOICE} and r.care_year = extract(year from s.care_date)
        where s.active is not false and r.care_date <> all (dates)`,
      message:
        'This invoice is already there with another care date, and both count. If that one was wrong, import it with active = no.',
    },
  ],
  holdsApprovalsFrom: 'writing',
  target: settledLines,
};
