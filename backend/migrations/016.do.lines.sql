-- A request's lines as they count: the holder's, or the back office's once it has restated them.
create table refund_lines (
  refund_id uuid not null,
  position integer not null,
  care_type_code text not null,
  quantity integer not null check (quantity > 0),
  claimed_cents integer not null check (claimed_cents > 0),
  -- Null until approved.
  refunded_quantity integer check (refunded_quantity between 0 and quantity),
  refunded_cents integer check (refunded_cents between 0 and claimed_cents),
  -- How the approval came to that, under the API's names. An imported refund has none, nor has one approved by 0.1.0.
  calculation jsonb
);

insert into refund_lines
  select id, 1, care_type_code, quantity, amount_claimed_cents,
    case when amount_refunded_cents is not null then quantity end, amount_refunded_cents
  from refunds;

alter table refund_lines
  add primary key (refund_id, position),
  add foreign key (refund_id) references refunds on delete cascade;

-- The holder's own lines, kept only when the back office has restated them.
alter table refunds add claimed_lines jsonb;

-- In 0.1.0 a holder claimed one act, and an approval could count more.
update refunds set claimed_lines = jsonb_build_array(
  jsonb_build_object('careTypeCode', care_type_code, 'quantity', 1, 'claimedCents', amount_claimed_cents))
where source = 'app' and quantity > 1;

alter table refunds drop care_type_code, drop quantity;

alter table movements
  -- What happened, when the state stayed as it was: one of the rules' TIMELINE_EVENTS.
  add event text,
  -- The refund at the time, written when a correction replaces it.
  add replaced_cents integer;

analyze refund_lines;
