alter table refunds
  -- Which file holds each required document: { "prescription": "<document id>" }
  add evidence jsonb not null default '{}',
  -- The flags that an operator has named as checked.
  add checked_flags text[] not null default '{}',
  -- A rejected request, and the one sent again in its place.
  add replaces_id uuid,
  add replaced_by_id uuid,
  -- The attempt that staged a draft last, and those that may no longer arrive.
  add attempt_id uuid,
  add closed_attempt_ids uuid[] not null default '{}';

-- The invoice codes that the backend read in the file; null until it has.
alter table documents add invoices jsonb;

-- Finds a request by its reference, and all the requests for an invoice.
create unique index refunds_by_seq on refunds (seq);
create index refunds_by_invoice on refunds (invoice_key, provider_tax_id) where state <> 'draft';

create temp table resent on commit drop as
  select old.id as old_id, (
    select id from refunds where invoice_key = old.invoice_key and provider_tax_id = old.provider_tax_id
      and member_id = old.member_id and household_id = old.household_id and state <> 'draft'
      and (created_at, seq) > (old.created_at, old.seq)
    order by created_at, seq limit 1
  ) as new_id
  from refunds old where state = 'rejected' and resendable;
update refunds set replaced_by_id = new_id from resent where id = old_id and new_id is not null;
update refunds set replaces_id = old_id from resent where id = new_id;

-- How long recent decisions and payments took.
create index movements_of_outcomes on movements (at) where state in ('approved', 'rejected', 'paid');

-- The back office finds a member by tax number, or by the beginnings of the words of their name.
create function name_words(name text) returns text[] language sql immutable parallel safe as $$
  select array_remove(regexp_split_to_array(
    lower(regexp_replace(normalize(name, NFD), '[\u0300-\u036f]', '', 'g')), '[\s[:punct:]]+'), '')
$$;
create index members_by_name on members using gin (array_to_tsvector(name_words(full_name)));
drop index members_by_tax_id;
create index members_by_tax_id on members (tax_id);
