-- A holder speaks for a member only while the member is in their household. Without this, an IBAN asked for by a
-- former holder could still be accepted, and would be shown to the next one.
create function refuse_pending_change() returns trigger language plpgsql as $$
begin
  update contact_changes set state = 'refused', decided_at = now(), decided_by = 'members import'
  where member_id = new.id and state = 'pending';
  return null;
end
$$;

create trigger members_leaving_drop_their_change after update of household_id, active on members for each row
  when (old.household_id <> new.household_id or (old.active and not new.active))
  execute function refuse_pending_change();
