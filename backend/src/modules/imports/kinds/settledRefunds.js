// Refunds that the scheme paid outside the app. They are facts, so neither the deadline nor a limit is checked.
import { ANONYMOUS_BUYER_TAX_ID, fieldErrors, invoiceKey } from '@beneficiary/rules';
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
import { check, checkEach, extra, knownMember, noRepeats, required } from './columns.js';

const NOW = `current_setting('import.now')::timestamptz`;
const SAME_INVOICE = `r.member_id = m.id and r.provider_tax_id = s.provider_tax_id and r.invoice_key = s.invoice_key
  and r.state <> 'draft' and not r.resendable`;
const AS_GIVEN = [
  'care_type_code',
  'care_date',
  'invoice_number',
  'quantity',
  'amount_claimed_cents',
  'amount_refunded_cents',
];

// Midday is the same date on every clock in the country. Today's payments must not lie ahead of now.
const PAID_AT = `case when r.created_at::date = s.paid_on then r.created_at
  else least((s.paid_on + time '12:00')::timestamptz, ${NOW}) end`;

export const settledRefunds = {
  columns: [
    required('beneficiaryNumber', 'text', beneficiaryNumber),
    required('careTypeCode', 'text', identifier),
    required('careDate', 'date', date),
    required('providerTaxId', 'text', taxId),
    required('invoiceNumber', 'text', invoiceNumber),
    extra(required('quantity', 'integer', quantity), 1),
    required('amountClaimed', 'integer', claimedEuros, 'amount_claimed_cents'),
    required('amountRefunded', 'integer', euros, 'amount_refunded_cents'),
    required('paidOn', 'date', date),
  ],
  derived: [{ name: 'invoice_key', type: 'text', from: (row) => invoiceKey(row.invoiceNumber) }],
  checkRow: (row) =>
    fieldErrors({
      providerTaxId: row.providerTaxId === ANONYMOUS_BUYER_TAX_ID && 'tax_id_is_buyers',
      amountRefunded: row.amountRefunded > row.amountClaimed && 'amount_above_claimed',
      paidOn: row.paidOn < row.careDate && 'paid_before_care',
    }),
  checks: [
    noRepeats('duplicate_key', 'invoiceNumber', ['beneficiary_number', 'provider_tax_id', 'invoice_key']),
    knownMember,
    checkEach(
      'unknown_care_type',
      'careTypeCode',
      'not exists (select from care_types where code = care_type_code and year <= extract(year from care_date))',
    ),
    checkEach('date_future', 'paidOn', `paid_on > ${NOW}::date`),
    check(
      'duplicate_invoice',
      'invoiceNumber',
      `select line, '' as detail from staged s join members m using (beneficiary_number)
       join refunds r on ${SAME_INVOICE} where r.source = 'app'`,
    ),
  ],
  countsInLimits: true,
  target: {
    table: 'refunds',
    key: ['id'],
    values: [...AS_GIVEN, 'created_at', 'updated_at'],
    onlyOnInsert: ['household_id', 'member_id', 'provider_tax_id', 'invoice_key', 'state', 'source'],
    rows: `
      select s.line, coalesce(r.id, gen_random_uuid()) as id, m.household_id, m.id as member_id,
        s.provider_tax_id, s.invoice_key, 'paid' as state, 'import' as source,
        ${AS_GIVEN.map((name) => `s.${name}`)}, ${PAID_AT} as created_at, ${PAID_AT} as updated_at
      from staged s join members m using (beneficiary_number)
      left join refunds r on ${SAME_INVOICE} and r.source = 'import'`,
    after: {
      table: 'movements',
      sql: `
        update movements set at = c.created_at from changes c where refund_id = c.id and not c.is_new;
        insert into movements (refund_id, household_id, member_id, state, actor, at)
          select id, household_id, member_id, state, current_setting('import.actor'), created_at
          from changes where is_new order by line`,
    },
  },
};
