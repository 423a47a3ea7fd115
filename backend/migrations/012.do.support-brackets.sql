-- Incomes are monthly and per person. Both ends are inside the bracket.
create table support_brackets (
  support_type text not null check (support_type in ('residential', 'home_support')),
  income_from_cents integer not null check (income_from_cents >= 0),
  income_to_cents integer not null check (income_to_cents >= income_from_cents),
  monthly_max_cents integer not null check (monthly_max_cents >= 0),
  rate_basis_points integer not null check (rate_basis_points between 0 and 10000),
  primary key (support_type, income_from_cents)
);
