create index contact_changes_of_member on contact_changes (member_id);

-- A request stays with the household that sent it, where it used to follow its member.
alter table movements drop constraint movements_household_id_member_id_fkey;
alter table refunds drop constraint refunds_household_id_member_id_fkey;

create temp table moved on commit drop as
  select distinct member_id, iban_household_id as former_household_id from refunds where iban_household_id <> household_id;
create index on moved (member_id);
analyze moved;

update movements v set household_id = r.iban_household_id
  from refunds r where r.id = v.refund_id and r.iban_household_id <> r.household_id;
update refunds set household_id = iban_household_id where iban_household_id <> household_id;

alter table refunds
  drop iban_household_id,
  -- Whose account `iban` is.
  add payee_id uuid;

-- 0.1.0 did not record the owner. It is someone whose IBAN it is or was, a holder before a dependant; otherwise the
-- holder who sent the request.
update refunds r set payee_id = (
  select m.id from (
    select substr(actor, length('holder:') + 1)::uuid as id from movements where refund_id = r.id and state = 'submitted'
  ) sender
  cross join lateral (
    select * from members where id in (r.member_id, sender.id)
    union all select * from members where household_id = r.household_id
    union all select members.* from moved join members on household_id = former_household_id where member_id = r.member_id
  ) m
  cross join lateral (
    select coalesce(r.iban in (m.iban, m.imported_contact ->> 'iban'), false) or exists (
      select from contact_changes c where c.member_id = m.id and c.state = 'accepted' and c.fields ->> 'iban' = r.iban
    ) as has_it
  ) account
  order by has_it desc, m.id = sender.id desc, m.role = 'holder' desc, m.id = r.member_id desc, m.active desc limit 1
) where state in ('submitted', 'under_review', 'awaiting_documents', 'approved');

-- Added once the rows are written, since one check of the table is quicker than one for each row.
alter table refunds
  add foreign key (household_id) references households,
  add foreign key (member_id) references members,
  add foreign key (payee_id) references members;

-- What a member paid in the network likewise stays with the household that they were in.
alter table network_care add household_id uuid;
drop index network_care_of_member;
update network_care n set household_id = m.household_id from members m where m.id = n.member_id;
alter table network_care alter household_id set not null, add foreign key (household_id) references households;
create index network_care_of_household on network_care (household_id, care_date);

-- A member's limits count their requests in any household.
create index refunds_of_member on refunds (member_id, care_year);
