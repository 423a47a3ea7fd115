create table refunds (
  id uuid primary key default gen_random_uuid(),
  -- Orders the requests of one instant.
  seq bigint generated always as identity,
  household_id uuid not null,
  member_id uuid not null,
  state text not null check (
    state in ('draft', 'submitted', 'under_review', 'awaiting_documents', 'approved', 'paid', 'rejected')
  ),
  source text not null default 'app' check (source in ('app', 'import')),
  care_type_code text not null,
  care_date date not null,
  care_year integer not null generated always as (extract(year from care_date)) stored,
  provider_tax_id text not null,
  invoice_number text not null,
  -- The rules' invoiceKey(invoice_number).
  invoice_key text not null,
  quantity integer not null default 1 check (quantity > 0),
  amount_claimed_cents integer not null check (amount_claimed_cents > 0),
  amount_refunded_cents integer check (amount_refunded_cents between 0 and amount_claimed_cents),
  rejection_reason text,
  resendable boolean not null default false,
  iban text,
  -- The household that gave the IBAN. A member's next household is not shown it.
  iban_household_id uuid,
  -- When it was sent; for a draft, when it was staged.
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  foreign key (household_id, member_id) references members (household_id, id) on update cascade
);

create unique index refunds_one_per_invoice on refunds (member_id, provider_tax_id, invoice_key)
  where state <> 'draft' and not resendable;
create index refunds_of_household on refunds (household_id, created_at, seq);
-- The back office's queues, and the sweep of old drafts.
create index refunds_by_state on refunds (state, created_at, seq);

-- One row for each state that a request entered: both its timeline entry and the household's movement.
create table movements (
  id bigint primary key generated always as identity,
  refund_id uuid not null references refunds,
  household_id uuid not null,
  member_id uuid not null,
  state text not null,
  message text,
  -- holder:<member id> or operator:<name>
  actor text not null,
  at timestamptz(3) not null,
  foreign key (household_id, member_id) references members (household_id, id) on update cascade
);

create index movements_of_refund on movements (refund_id);
create index movements_of_household on movements (household_id, at, id);

create table documents (
  refund_id uuid not null references refunds on delete cascade,
  id uuid not null,
  seq bigint generated always as identity,
  file_name text not null,
  mime_type text not null,
  size_bytes integer not null,
  uploaded_at timestamptz(3) not null,
  content bytea not null,
  primary key (refund_id, id)
);

-- PDFs and photos are compressed already, and an uncompressed value can be read a slice at a time.
alter table documents alter column content set storage external;
