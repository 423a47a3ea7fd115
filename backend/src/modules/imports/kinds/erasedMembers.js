// The scheme's exports may go on listing a member whose data has been erased here. Those rows are left out.

const WAS_ERASED = 'exists (select from erased_numbers where digest = erased(s.beneficiary_number))';

/** The lines of `staged s` that name an erased member who has not joined again. */
export const ROWS_OF_ERASED = `
  select line from staged s
  where ${WAS_ERASED} and not exists (select from members where beneficiary_number = s.beneficiary_number)`;

/** The lines of a member who has joined again, for refunds that their household still has from before. */
export const ERASED_REFUNDS = `
  select line from staged s join members m using (beneficiary_number)
  join refunds r on (r.household_id, r.provider_tax_id) = (m.household_id, s.provider_tax_id)
  where ${WAS_ERASED} and r.invoice_key = erased(s.invoice_key) and r.state <> 'draft' and not r.resendable
    and (r.source = 'app' or r.care_date = s.care_date)`;

export const ERASED_CARE = 'select line from staged s join network_care t on t.id = erased(s.id)';

/** Takes the lines that `rows` selects out of `staged`, and into `left_out`. */
export const leaveOut = (tx, rows) =>
  tx.exec(`
    create temp table left_out on commit drop as ${rows};
    delete from staged where line in (select line from left_out)`);

export const leftOutWarning = (advice = '') => ({
  sql: 'select line from left_out',
  message: `This member's data was erased, so the row is left out.${advice}`,
});
