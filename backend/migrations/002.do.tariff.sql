-- A row holds from its year until a later row takes over. Year 0 means "from the start".
create table care_types (
  code text not null,
  year integer not null default 0,
  name text not null,
  category text not null,
  rate_basis_points integer not null check (rate_basis_points between 0 and 10000),
  cap_per_act_cents integer not null check (cap_per_act_cents >= 0),
  annual_qty_limit integer check (annual_qty_limit >= 0),
  active boolean not null default true,
  primary key (code, year)
);

-- A null limit is no limit; 0 is "not covered".
create table category_limits (
  category text not null,
  year integer not null,
  limit_qty integer check (limit_qty >= 0),
  limit_cents integer check (limit_cents >= 0),
  primary key (category, year)
);

-- The rows in force in a year, retired care types included. The planner inlines these functions.
create function care_types_in(in_year integer) returns setof care_types language sql stable as $$
  select distinct on (code) * from care_types where year <= in_year order by code desc, year desc
$$;

create function care_type_in(of_code text, in_year integer) returns setof care_types language sql stable as $$
  select * from care_types where code = of_code and year <= in_year order by year desc limit 1
$$;

create function category_limits_in(in_year integer) returns setof category_limits language sql stable as $$
  select distinct on (category) * from category_limits where year <= in_year order by category desc, year desc
$$;
