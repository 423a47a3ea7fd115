-- What stands in for an erased value that must still be recognised when it comes again.
create function erased(value text) returns text language sql immutable parallel safe as $$
  select 'erased-' || md5(value)
$$;

create function is_erased(value text) returns boolean language sql immutable parallel safe as $$
  select value like 'erased-%'
$$;

-- Erased members' beneficiary numbers, so that an old export cannot bring them back. Nothing leads from here to
-- the amounts that they left, since a digest of nine digits is easily undone.
create table erased_numbers (digest text primary key);
call guard_from_older_nodes('erased_numbers');

-- The total that the codes in a request's files gave, kept when the files are erased.
alter table refunds add erased_invoice_total_cents bigint;

-- The searches of the back office, which may name a person.
create index audit_entries_of_searches on audit_entries (id) where details ?| array['q', 'subject'];
