-- What a members import needs in order to tell an old export from a new one, and a former holder's data from the rest.
alter table contact_changes
  -- The holder who asked for it; null if that was a former holder whom 0.1.0 did not record.
  add entered_by uuid references members,
  -- The values that it replaced on being accepted, by field.
  add replaced jsonb not null default '{}',
  -- Set for good once someone else holds the member's household.
  add lapsed boolean not null default false;

-- Digests of the values that imports before the last one gave: md5('field:value').
alter table members add earlier_contact uuid[] not null default '{}';

create function contact_values(m members, fields jsonb) returns jsonb language sql immutable as $$
  select coalesce(jsonb_object_agg(field, to_jsonb(m) -> lower(regexp_replace(field, '([A-Z])', '_\1', 'g'))), '{}')
  from jsonb_object_keys(fields) field
$$;

create function note_change_author() returns trigger language plpgsql as $$
begin
  select h.id into new.entered_by from members m join members h using (household_id)
  where m.id = new.member_id and h.role = 'holder' and h.active;
  return new;
end
$$;

create trigger changes_note_their_author before insert on contact_changes for each row
  execute function note_change_author();

-- A change is marked accepted before its values are written to the member.
create function note_replaced_values() returns trigger language plpgsql as $$
begin
  select contact_values(m, new.fields) into new.replaced from members m where m.id = new.member_id;
  return new;
end
$$;

create trigger changes_note_what_they_replace before update of state on contact_changes for each row
  when (old.state = 'pending' and new.state = 'accepted') execute function note_replaced_values();

-- 0.1.0 recorded neither a change's author nor a move. But what holders sent for a member shows who spoke for them: a
-- change from before another holder's last sending, or from before the present holder's first one after it, is taken
-- as a former holder's, since the imported value is the safer one.
with holders as (
  select m.id as member_id, (
    select id from members where household_id = m.household_id and role = 'holder' order by active desc limit 1
  ) as holder_id
  from members m where m.id in (select member_id from contact_changes)
), sendings as (
  select member_id, v.at, v.actor = 'holder:' || holder_id as is_present
  from holders join movements v using (member_id) where v.actor like 'holder:%'
), handovers as (
  select member_id, coalesce(min(at) filter (where at > former_until), 'infinity') as present_since
  from (select *, max(at) filter (where not is_present) over (partition by member_id) as former_until from sendings) s
  where former_until is not null group by member_id
)
update contact_changes c set lapsed = coalesce(c.created_at < present_since, false),
  entered_by = case when c.created_at < present_since then null else holder_id end
from holders h left join handovers using (member_id) where h.member_id = c.member_id;

update contact_changes set state = 'refused', decided_at = now(), decided_by = 'members import'
where state = 'pending' and lapsed;

-- A former holder's values give way to the imported ones, and an IBAN that they chose is not kept even if imported.
with giving_way as (
  select m.id, jsonb_object_agg(
    lower(regexp_replace(field, '([A-Z])', '_\1', 'g')),
    case when field <> 'iban' or m.imported_contact -> field <> chosen then m.imported_contact -> field end
  ) as contact
  from members m join contact_changes c on c.member_id = m.id and c.state = 'accepted' and c.lapsed,
    jsonb_each(c.fields) as each_field (field, chosen)
  where contact_values(m, c.fields) -> field = chosen and not exists (
    select from contact_changes own
    where own.member_id = m.id and own.state = 'accepted' and not own.lapsed and own.fields ? field
  )
  group by m.id
)
update members m set (email, mobile, address_line, postcode, town, iban, id_doc_type, id_doc_number, id_doc_expiry) = (
  select email, mobile, address_line, postcode, town, iban, id_doc_type, id_doc_number, id_doc_expiry
  from jsonb_populate_record(m, contact)
) from giving_way g where g.id = m.id;

-- Where the last import still differs from a change in force, its value is the one that the change replaced.
update contact_changes c set replaced = (
  select coalesce(jsonb_object_agg(field, m.imported_contact -> field), '{}')
  from jsonb_each(c.fields) as each_field (field, chosen)
  where contact_values(m, c.fields) -> field = chosen and coalesce(m.imported_contact -> field, 'null') <> chosen
) from members m where m.id = c.member_id and c.state = 'accepted';

-- Where an export has caught up with a new IBAN, the old one is still on the requests that were sent before it.
update members m set earlier_contact = array(
  select distinct md5('iban:' || r.iban)::uuid from refunds r where r.member_id = m.id and r.iban is not null
) where id in (select member_id from contact_changes where state = 'accepted' and fields ? 'iban');
