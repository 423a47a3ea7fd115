// Which contact values a members import leaves in force. They are the imported ones, unless a change that the
// household's present holder asked for stands in their way.
import { CONTACT_COLUMNS } from '../../households/index.js';
import { NOW } from '../kinds/columns.js';

const FIELDS = Object.entries(CONTACT_COLUMNS);

/** The contact columns of a staged or stored row, as JSON by field. */
export const contactOf = (row) =>
  `jsonb_strip_nulls(jsonb_build_object(${FIELDS.map(([field, column]) => `'${field}', ${row}.${column}`)}))`;

export const contactValueDigest = (field, value) => `md5(${field} || ':' || coalesce(${value}, ''))::uuid`;

/** Digests of every contact value that imports have given member `row`: enough to know an old export. */
export const everImported = (row) => `
  array(select unnest(${row}.earlier_contact) union select ${contactValueDigest('field', `${row}.imported_contact ->> field`)}
    from unnest('{${FIELDS.map(([field]) => field)}}'::text[]) field)`;

/** The changes of the members of the file's households, and whether someone else will hold the household. */
const CHANGES = `
  select c.*, c.lapsed or coalesce(coalesce(new_holder.beneficiary_number, holder.beneficiary_number)
    <> coalesce(author.beneficiary_number, ''), false) as is_former
  from contact_changes c join members m on m.id = c.member_id join households h on h.id = m.household_id
  left join members author on author.id = c.entered_by
  left join staged s on s.beneficiary_number = m.beneficiary_number
  left join staged new_holder on new_holder.household_number = coalesce(s.household_number, h.number)
    and new_holder.role = 'holder' and new_holder.active
  left join households joined on joined.number = coalesce(s.household_number, h.number)
  left join members holder on holder.household_id = joined.id and holder.role = 'holder' and holder.active
  where c.state in ('pending', 'accepted') and (s.line is not null or new_holder.line is not null)`;

/**
 * A row for each field that was ever changed. A value is outdated if an accepted change replaced it, or if it is not
 * new and such a change is in force. An IBAN that a former holder chose is never taken, even from the scheme's export.
 */
const DECISIONS = `
  with changes_made as (${CHANGES}), compared as (
    select c.*, s.line, field, c.fields ->> field as chosen, ${contactOf('m')} ->> field as current,
      case when s.line is null then m.imported_contact else ${contactOf('s')} end ->> field as imported,
      ${everImported('m')} as ever_imported
    from changes_made c join members m on m.id = c.member_id left join staged s using (beneficiary_number),
      jsonb_object_keys(c.fields) field
    where c.state = 'accepted'
  ), judged as (
    select member_id, line, field, current, imported, bool_or(not is_former) as has_own_change,
      (array_agg(chosen order by seq desc) filter (where not is_former))[1] as last_chosen,
      bool_or(not is_former and replaced ? field and replaced ->> field is not distinct from imported) as was_replaced,
      bool_or(chosen is not distinct from imported or chosen = erased(imported)
        or ${contactValueDigest('field', 'imported')} = any (ever_imported)) as is_known,
      bool_or(field = 'iban' and is_former and chosen in (imported, erased(imported))) as is_former_choice,
      bool_or(is_former and not lapsed) as lapses
    from compared group by member_id, line, field, current, imported
  )
  select member_id, line, field, current, imported, case
    when imported is not distinct from last_chosen and has_own_change then 'imported'
    when is_former_choice and lapses then 'emptied'
    when is_former_choice then 'withheld'
    when has_own_change and (was_replaced or (is_known and current is not distinct from last_chosen))
      then 'kept'
    else 'imported'
  end as outcome from judged`;

export const KEPT_VALUES = `select line from (${DECISIONS}) d
  where outcome = 'kept' and line is not null and current is distinct from imported`;

export const FORMER_HOLDERS_IBANS = `select line from (${DECISIONS}) d
  where outcome in ('emptied', 'withheld') and line is not null`;

/** Those whose rows change, and everyone in a household whose holder's row does. */
const AFFECTED = `
  select m.id from changes c join members m using (beneficiary_number) where not c.is_new
  union
  select m.id from changes c join members m using (household_id)
  where c.role = 'holder' and c.active and not exists (select from new_households where id = c.household_id)`;

/** A change may be accepted while the import runs, so the members are locked first and their changes read after. */
export const DECIDE_CONTACT_DATA = `
  create temp table affected on commit drop as select id from members where id in (${AFFECTED}) for no key update;
  create temp table decided on commit drop as
    select member_id, jsonb_object_agg(field, case outcome when 'imported' then imported when 'emptied' then null else current end) as contact
    from (${DECISIONS}) d where member_id in (select id from affected) group by member_id;
  update contact_changes c set lapsed = true, state = case c.state when 'pending' then 'refused' else c.state end,
    decided_at = coalesce(c.decided_at, ${NOW}), decided_by = coalesce(c.decided_by, 'members import')
  from (${CHANGES}) made where made.id = c.id and made.is_former and not c.lapsed`;

export const WRITE_CONTACT_DATA = `
  update members m set ${FIELDS.map(
    ([field, column]) =>
      `${column} = case when contact ? '${field}' then (contact ->> '${field}')::${field === 'idDocExpiry' ? 'date' : 'text'} else ${column} end`,
  )}
  from decided where member_id = m.id`;
