import { fieldErrors, SUPPORT_TYPES } from '@beneficiary/rules';
import { euros, oneOf, percentage } from '../parsing/cells.js';
import { check, needsEveryRow, required } from './columns.js';

/** Compares where a bracket begins with the cent after the end of the one below it. */
const startCheck = (code, comparison) =>
  check(
    code,
    'incomeFrom',
    `select line, detail from (
       select *, lag(line) over rising as detail, lag(income_to_cents) over rising + 1 as next_cent from staged
       window rising as (partition by support_type order by income_from_cents, line)
     ) ordered where income_from_cents ${comparison} next_cent`,
  );

export const supportBrackets = {
  columns: [
    required('supportType', 'text', oneOf(SUPPORT_TYPES)),
    required('incomeFrom', 'integer', euros, 'income_from_cents'),
    required('incomeTo', 'integer', euros, 'income_to_cents'),
    required('monthlyMax', 'integer', euros, 'monthly_max_cents'),
    required('rate', 'integer', percentage, 'rate_basis_points'),
  ],
  checkRow: (row) => fieldErrors({ incomeTo: row.incomeTo < row.incomeFrom && 'bracket_reversed' }),
  checks: [needsEveryRow(startCheck('bracket_gap', '>')), startCheck('bracket_overlap', '<')],
  target: {
    table: 'support_brackets',
    key: ['support_type', 'income_from_cents'],
    values: ['income_to_cents', 'monthly_max_cents', 'rate_basis_points'],
    rows: 'select * from staged',
    replacesAll: true,
  },
};
