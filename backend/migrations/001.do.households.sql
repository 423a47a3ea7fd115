create table households (
  id uuid primary key default gen_random_uuid(),
  number text not null unique
);

create function new_card_payload() returns text language sql volatile as $$
  select upper(replace(gen_random_uuid()::text, '-', ''))
$$;

create table members (
  id uuid primary key default gen_random_uuid(),
  household_id uuid not null references households,
  beneficiary_number text not null unique,
  role text not null check (role in ('holder', 'dependant')),
  full_name text not null,
  birth_date date not null,
  card_valid_until date not null,
  -- Opaque and random, unless the import gives the scheme's own.
  card_qr_payload text not null default new_card_payload(),
  -- Deferrable, so that one import statement can swap two members' numbers.
  national_id text unique deferrable,
  tax_id text,
  active boolean not null default true,

  -- The accepted contact data.
  email text,
  mobile text,
  address_line text,
  postcode text,
  town text,
  iban text,
  id_doc_type text,
  id_doc_number text,
  id_doc_expiry date,
  -- The contact fields as the last import gave them, so that an old export cannot undo an accepted change.
  imported_contact jsonb not null default '{}',

  -- Finds a household's members, and lets their history follow them to another household.
  unique (household_id, id)
);

create index members_by_tax_id on members (tax_id) where role = 'holder';

create table contact_changes (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  member_id uuid not null references members,
  -- Only the changed fields, under their API names.
  fields jsonb not null,
  state text not null default 'pending' check (state in ('pending', 'accepted', 'refused', 'replaced')),
  created_at timestamptz(3) not null,
  decided_at timestamptz(3),
  decided_by text
);

create unique index contact_changes_one_pending on contact_changes (member_id) where state = 'pending';
create index contact_changes_queue on contact_changes (created_at, seq) where state = 'pending';
