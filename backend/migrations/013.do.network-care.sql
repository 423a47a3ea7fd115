-- Care given by the network's providers: what the member paid, and the discount that the scheme bore.
create table network_care (
  id text primary key,
  member_id uuid not null references members,
  care_date date not null,
  provider_id text not null references providers,
  amount_paid_cents integer not null check (amount_paid_cents >= 0),
  discount_cents integer not null check (discount_cents >= 0)
);
create index network_care_of_member on network_care (member_id, care_date);
