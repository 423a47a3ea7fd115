-- A node left running through an upgrade would write by the old rules. So each connection says which schema it
-- knows, and only one that knows this schema may write. 0.1.0 says nothing, and answers 503 to this error code.
create function refuse_older_nodes() returns trigger language plpgsql as $$
begin
  if coalesce(nullif(current_setting('beneficiary.schema', true), ''), '0')::bigint
    < (select max(version) from schemaversion) then
    raise 'This connection is older than the schema, and may not write'
      using errcode = 'cannot_connect_now', hint = 'To write by hand, first: set beneficiary.schema = 999';
  end if;
  return null;
end
$$;

-- A migration that adds a table calls this for it.
create procedure guard_from_older_nodes(guarded regclass) language plpgsql as $$
begin
  execute format(
    'create trigger older_nodes_may_not_write before insert or update or delete on %s execute function refuse_older_nodes()',
    guarded);
end
$$;

do $$
declare
  guarded regclass;
begin
  for guarded in
    select quote_ident(tablename) from pg_tables
    where schemaname = current_schema() and tableowner = current_user and tablename not in ('schemaversion', 'deployment')
  loop
    call guard_from_older_nodes(guarded);
  end loop;
end
$$;
