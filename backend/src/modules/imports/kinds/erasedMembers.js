// The scheme's exports may go on listing a member whose data has been erased here. Those rows are left out.

/** For joining `staged s` to the erased member `m` that a row names. */
export const ERASED_MEMBER = `m.beneficiary_number like 'erased-%' and m.beneficiary_number = erased(s.beneficiary_number)`;

export const ROWS_OF_ERASED = `select line from staged s join members m on ${ERASED_MEMBER}`;

/** Takes the lines that `rows` selects out of `staged`, and into `left_out`. */
export const leaveOut = (tx, rows) =>
  tx.exec(`
    create temp table left_out on commit drop as ${rows};
    delete from staged where line in (select line from left_out)`);

export const leftOutWarning = (advice = '') => ({
  sql: 'select line from left_out',
  message: `This member's data was erased, so the row is left out.${advice}`,
});
