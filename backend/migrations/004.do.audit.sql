create table audit_entries (
  id bigint primary key generated always as identity,
  at timestamptz(3) not null,
  -- operator:<name> or holder:<member id>
  actor text not null,
  -- The method and route, such as POST /operator/refunds/:id/transitions
  action text not null,
  -- The request, change or kind of import that was acted on.
  subject text,
  details jsonb not null,
  -- The reply's HTTP status; null if the server stopped before it answered.
  status integer
);

create index audit_entries_by_subject on audit_entries (subject, id) where subject is not null;
create index audit_entries_by_actor on audit_entries (actor, id);
