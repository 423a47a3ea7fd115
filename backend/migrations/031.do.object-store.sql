-- A file's bytes are either in `content`, or in the object store under `object_key`.
alter table documents
  alter content drop not null,
  add object_key uuid,
  add sha256 bytea,
  add constraint documents_in_one_place
    check ((content is null) = (object_key is not null) and (object_key is null) = (sha256 is null)) not valid;

-- Objects that the store may hold and no document names: on their way in, or left by a deleted document.
create table loose_objects (
  key uuid primary key,
  sweep_at timestamptz not null,
  -- Once a sweep has taken it, no document may name it.
  doomed boolean not null default false
);
create index loose_objects_by_time on loose_objects (sweep_at);
call guard_from_older_nodes('loose_objects');

-- A document takes its object from among the loose ones. The error code makes the node answer 503, to try again.
create function claim_object() returns trigger language plpgsql as $$
begin
  delete from loose_objects where key = new.object_key and not doomed;
  if not found then
    raise 'That object has been swept' using errcode = 'serialization_failure';
  end if;
  return null;
end
$$;

create trigger documents_claim_their_object after insert or update of object_key on documents for each row
  when (new.object_key is not null) execute function claim_object();

-- So that whatever deletes a document, or its request, need not know where its bytes are.
create function loosen_object() returns trigger language plpgsql as $$
begin
  insert into loose_objects (key, sweep_at) values (old.object_key, now());
  return null;
end
$$;

create trigger documents_loosen_their_object after delete on documents for each row
  when (old.object_key is not null) execute function loosen_object();
