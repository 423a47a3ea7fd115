-- A holder can withdraw a change, and is told of each decision until they have seen it.
alter table contact_changes
  drop constraint contact_changes_state_check,
  add check (state in ('pending', 'accepted', 'refused', 'replaced', 'withdrawn')),
  -- Why it was refused, in words for the holder.
  add reason text,
  -- What was decided before this column is old news.
  add seen boolean not null default true;

alter table contact_changes alter seen set default false;
update contact_changes set seen = false where state = 'pending';

create index contact_changes_unseen on contact_changes (member_id) where state in ('accepted', 'refused') and not seen;
