// Each row of settled refunds is a line. A refund is the lines of one member, provider, invoice and care date.
import { NOW } from '../kinds/columns.js';

const INVOICE = 'member_id, provider_tax_id, invoice_key';
const REFUND = `${INVOICE}, care_date`;
const IMPORTED = `(select * from refunds where source = 'import' and state <> 'draft' and not resendable)`;

/** The nth row of a care type is its nth stored line. Retired rows come last, and so meet the lines to spare. */
const ROWS = `
  with given as (
    select s.line, m.id as member_id, m.household_id, provider_tax_id, invoice_number, invoice_key, care_date,
      care_type_code, quantity, claimed_cents, refunded_cents, paid_on, s.active is false as is_retired,
      gen_random_uuid() as spare_id,
      row_number() over (
        partition by m.id, provider_tax_id, invoice_key, care_date, care_type_code order by s.active is false, line
      ) as nth
    from staged s join members m using (beneficiary_number)
  )
  select line, household_id, ${REFUND}, invoice_number, is_retired, care_type_code, r.id is null as is_new_refund,
    coalesce(r.id, first_value(spare_id) over (partition by ${REFUND} order by line)) as refund_id,
    coalesce(position, (select coalesce(max(position), 0) from refund_lines where refund_id = r.id)
      + row_number() over (partition by ${REFUND}, position order by line)) as position,
    coalesce(g.quantity, stored.quantity, 1) as quantity,
    case when refunded_cents > 0 then coalesce(g.quantity, stored.quantity, 1) else 0 end as refunded_quantity,
    claimed_cents, refunded_cents, case when not is_retired then paid_on end as paid_on
  from given g
  left join lateral (
    select id from ${IMPORTED} r
    where (${REFUND}) = (g.member_id, g.provider_tax_id, g.invoice_key, g.care_date) limit 1
  ) r on true
  left join lateral (
    select position, quantity from refund_lines where refund_id = r.id and care_type_code = g.care_type_code
    order by position offset nth - 1 limit 1
  ) stored on true
  where not is_retired or position is not null`;

// Midday is the same date on every clock in the country. Today's payments must not lie ahead of now.
const PAID_AT = `least((max(paid_on) + time '12:00')::timestamptz, ${NOW})`;

const ADD_REFUNDS = `
  insert into refunds (id, household_id, ${REFUND}, invoice_number, invoice_index, state, source,
    amount_claimed_cents, amount_refunded_cents, created_at, updated_at)
  select refund_id, household_id, ${REFUND}, min(invoice_number),
    row_number() over (partition by ${INVOICE} order by care_date) + (
      select coalesce(max(invoice_index), -1) from ${IMPORTED} r
      where (${INVOICE}) = (c.member_id, c.provider_tax_id, c.invoice_key)
    ),
    'paid', 'import', sum(claimed_cents), sum(refunded_cents), ${PAID_AT}, ${PAID_AT}
  from changes c where is_new_refund group by refund_id, household_id, ${REFUND} order by min(line)`;

const ADD_PAYMENTS = `
  insert into movements (refund_id, household_id, member_id, state, actor, at)
  select id, household_id, member_id, state, current_setting('import.actor'), created_at
  from refunds where id in (select refund_id from changes where is_new_refund) order by seq`;

const REMOVE_LINES = `
  delete from refund_lines where (refund_id, position) in (select refund_id, position from changes where is_retired)`;

const ADD_UP_CHANGED = `
  with totals as (
    select refund_id, sum(claimed_cents) as claimed, sum(refunded_cents) as refunded, ${PAID_AT} as paid_at
    from refund_lines where refund_id in (select refund_id from changes where not is_new_refund) group by refund_id
  ), payments as (
    update movements v set at = paid_at from totals t where v.refund_id = t.refund_id
  )
  update refunds set amount_claimed_cents = claimed, amount_refunded_cents = refunded, created_at = paid_at,
    updated_at = paid_at
  from totals where id = refund_id`;

const EMPTIED = `
  select refund_id from changes c where is_retired and not exists (select from refund_lines where refund_id = c.refund_id)`;

/** One refund of each invoice must keep index 0, which is what blocks a request from the app. */
const REMOVE_EMPTIED = `
  delete from movements where refund_id in (${EMPTIED});
  delete from refunds where id in (${EMPTIED});
  update refunds set invoice_index = 0 where invoice_index > 0 and id in (
    select distinct on (${INVOICE}) id from ${IMPORTED} r
    where member_id in (select member_id from changes where is_retired) order by ${INVOICE}, invoice_index
  )`;

export const settledLines = {
  table: 'refund_lines',
  key: ['refund_id', 'position'],
  values: ['quantity', 'refunded_quantity', 'claimed_cents', 'refunded_cents', 'paid_on'],
  onlyOnInsert: ['care_type_code'],
  rows: ROWS,
  before: [{ table: 'refunds', sql: ADD_REFUNDS }, { sql: REMOVE_LINES }],
  after: [{ table: 'movements', sql: ADD_PAYMENTS }, { sql: ADD_UP_CHANGED }, { sql: REMOVE_EMPTIED }],
};
