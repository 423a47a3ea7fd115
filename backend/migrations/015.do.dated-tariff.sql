-- A care type's row now holds from a day, where it held from a year. The rules' FROM_THE_START is 1000-01-01.
drop function care_types_in, care_type_in, category_limits_in;

alter table care_types drop constraint care_types_pkey, alter column year drop default;
alter table care_types rename column year to valid_from;
alter table care_types
  alter column valid_from type date using make_date(greatest(valid_from, 1000), 1, 1),
  alter column valid_from set default '1000-01-01',
  add primary key (code, valid_from),
  add period_years integer not null default 1 check (period_years between 1 and 10),
  add requires text[] not null default '{}' check (requires <@ '{prescription,report}'),
  -- By language and field: { "pt": { "name": "…", "category": "…" } }
  add translations jsonb not null default '{}';

alter table category_limits
  add period_years integer not null default 1 check (period_years between 1 and 10),
  add translations jsonb not null default '{}';

-- The row in force on a date, even if it retires the care type. The planner inlines this.
create function care_type_on(of_code text, on_date date) returns setof care_types language sql stable as $$
  select * from care_types where code = of_code and valid_from <= on_date order by valid_from desc limit 1
$$;

-- Each process keeps the tariff in memory, and reads it again when this has changed.
create table tariff_version (version uuid not null);
insert into tariff_version values (gen_random_uuid());

create function renew_tariff_version() returns trigger language plpgsql as $$
begin
  update tariff_version set version = gen_random_uuid();
  return null;
end
$$;

create trigger care_types_changed after insert or update or delete or truncate on care_types
  execute function renew_tariff_version();
create trigger category_limits_changed after insert or update or delete or truncate on category_limits
  execute function renew_tariff_version();
