-- What stands in for an erased value that must still be recognised when it comes again.
create function erased(value text) returns text language sql immutable parallel safe as $$
  select 'erased-' || md5(value)
$$;

-- So that an import looks for erased rows among those alone.
create index members_erased on members (beneficiary_number) where beneficiary_number like 'erased-%';
create index refunds_erased on refunds (member_id) where invoice_key like 'erased-%';
create index network_care_erased on network_care (id) where id like 'erased-%';

-- The total that the codes in a request's files gave, kept when the files are erased.
alter table refunds add erased_invoice_total_cents bigint;

-- The searches of the back office, which may name a person.
create index audit_entries_of_searches on audit_entries (id) where details ?| array['q', 'subject'];
