// What can be wrong with a file, in words that say how to mend it.
import { formatPlainAmount, MAX_CLAIM_CENTS, MAX_PERIOD_YEARS } from '@beneficiary/rules';

export const MAX_FAULTS = 100;

const MESSAGES = {
  file_empty: 'The file is empty. It needs a header with these columns: {}.',
  not_utf8: 'This is not UTF-8 text. In the spreadsheet, choose Save As and then "CSV UTF-8".',
  no_header: 'No header was found. Near the top, one line must name these columns: {}.',
  no_rows: 'The file has a header and no rows. It would remove everything that is there now.',
  missing_column: 'The header lacks this column.',
  duplicate_column: 'The header has this column twice.',
  column_misspelt:
    'The header has "{}", which looks like this column. Correct it, or rename it if it is another.',
  too_many_cells:
    'The row has more cells than the header. Put a value that holds the separator between double quotes.',
  too_few_cells: 'The row has fewer cells than the header. It may have been cut short, or lost a separator.',
  bad_quotes:
    'A double quote is out of place or never closed. Put the whole value between quotes, and write a quote inside it twice.',
  row_too_long: 'The row is too long. A double quote may have been left open.',

  required: 'This cell cannot be empty.',
  too_long: 'The text is too long.',
  invalid_characters: 'The text has control characters.',
  formula_error: "This is a spreadsheet's error mark. Mend the formula, or widen the column, and save again.",
  choice_invalid: 'Write one of: {}.',
  scientific_notation: 'A number in this notation may have lost digits. In the spreadsheet, show it in full.',
  amount_invalid: 'Write an amount in euros with at most two decimals, such as 1234.50 or 1234,50.',
  amount_ambiguous: 'The mark could stand for thousands or for decimals. Write 1234.00 or 1.23.',
  amount_not_positive: 'The amount cannot be negative, and that of a refund cannot be 0.',
  amount_too_high: `The amount is too high. A refund is for at most ${formatPlainAmount(MAX_CLAIM_CENTS)}.`,
  rate_invalid: 'Write a percentage from 0 to 100 with at most two decimals, such as 80 or 72.5%.',
  rate_ambiguous: 'This could be a fraction or a percentage. Add the sign: 80% or 0.8%.',
  quantity_invalid: 'Write a whole number of acts, with no thousands mark.',
  year_invalid: 'Write a year of four digits.',
  period_invalid: `Write a whole number of years, from 1 to ${MAX_PERIOD_YEARS}.`,
  coordinate_invalid: 'Write decimal degrees, such as 40.2089 or -8,4266.',
  date_invalid: 'Write a real date as 2027-03-14 or 14/03/2027.',
  date_ambiguous: 'A year of two digits could be in either century. Write all four.',
  date_order_unknown:
    'No date in the file shows whether the day or the month comes first. Say which, with --dates or ?dates=: day-first or month-first.',
  date_orders_mixed: 'Line {} has the day and the month the other way round. Write every date in one order.',
  date_order_differs: 'The dates were said to be {}, and this one is not.',
  date_serial: 'This is a count of days. In the spreadsheet, format the column as a date.',
  date_has_zone: 'With a time and a zone, this could be either of two days. Write the date alone.',
  beneficiary_number_invalid: 'Write up to 9 digits. In the spreadsheet, format the column as text.',
  national_id_invalid: 'Write the national id number in digits, without the check digit and letters.',
  tax_id_length: 'A tax number has 9 digits.',
  tax_id_invalid: "The tax number's check digit is wrong.",
  tax_id_is_buyers: "This is the buyer's tax number. Write the provider's.",
  email_invalid: 'This is not an e-mail address.',
  phone_invalid: 'This is not a phone number. In the spreadsheet, format the column as text.',
  mobile_invalid: 'A mobile number has 9 digits.',
  postcode_invalid: 'Write the whole postcode, such as 3000-001.',
  iban_invalid: "The IBAN's country, length or check digits are wrong.",

  duplicate_key: 'Line {} is about the same thing. Keep one of the two.',
  key_respelt:
    'This differs from the known "{}" only in leading zeros or letter case. Write it the same way.',
  year_differs: 'The year is not that of "from". Give one of the two.',
  date_needed: 'Line {} dates the same care type. Give this row its date too.',
  undone_later:
    'The stored row from {} would bring the old value back. Put that row in the file too, as it should be.',
  category_lookalike:
    'This looks like the category "{}", but would not share its limit. Correct it; if it is another category, first import a row for it with empty limits.',
  too_many_categories: 'There can be at most {} categories.',
  category_unlimited:
    'The care type would leave "{}", which has a limit, for a category with no row in the limits by then. Correct the name, or import its limits first.',
  category_in_use:
    'The care type was refunded for care on {}, in the same period as this change of category. Date the change from a period in which it is unused.',
  duplicate_value: 'Line {} has the same value, and no two members may share it.',
  value_taken: 'Member {} already has this value.',
  no_holder: 'The household would have active members and no active holder.',
  several_holders: 'The household would have more than one active holder.',
  unknown_member: 'No member has this number. Import the members first.',
  unknown_care_type: 'No care type has this code on the care date. Import the care types first.',
  unknown_provider: 'No provider has this id. Import the providers first.',
  duplicate_invoice: 'A request made in the app has this member, provider and invoice.',
  too_many_lines: 'The invoice has more than {} lines. Check the invoice numbers.',
  lines_left_out:
    'This refund already has {} lines of this care type. Give them all, with active = no on one that should go.',
  amount_above_claimed: 'The refund is greater than the amount claimed.',
  paid_before_care: 'The payment is dated before the care.',
  date_future: 'The date is in the future.',
  bracket_reversed: 'The bracket ends before it begins.',
  bracket_gap: 'Incomes between this bracket and the one on line {} fall in neither.',
  bracket_overlap: 'The bracket overlaps the one on line {}. Begin it one cent above where that one ends.',
};

/** What a cell's parser returns in place of a value. */
export class Fault {
  constructor(code, detail) {
    this.code = code;
    this.detail = detail;
  }
}

/** `row` is the file's line and `field` the column, where one is at fault. */
export const fault = (code, row, field = null, detail = '') => ({
  row,
  field,
  code,
  message: MESSAGES[code].replace('{}', () => detail),
});
