-- Providers use a number again in another year, so one member's imported refunds may share it. They are counted from
-- 0, and a request made in the app is always 0, so it still clashes with the first of them.
alter table refunds add invoice_index integer not null default 0;
drop index refunds_one_per_invoice;
create unique index refunds_one_per_invoice on refunds (member_id, provider_tax_id, invoice_key, invoice_index)
  where state <> 'draft' and not resendable;

-- Of an imported line. Its refund is dated by the last one paid.
alter table refund_lines add paid_on date;
update refund_lines l set paid_on = (r.created_at at time zone 'UTC')::date
  from refunds r where r.id = l.refund_id and r.source = 'import';
