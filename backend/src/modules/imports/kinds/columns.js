// The parts that kinds are described with. A file's valid rows wait in the table `staged`, each with its `line`.
import { yesOrNo } from '../parsing/cells.js';

/** The instant at which the import began. */
export const NOW = `current_setting('import.now')::timestamptz`;

const snakeCase = (heading) => heading.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** `heading` is the file's name for the column, and `name` the database's. */
export const required = (heading, type, read, name = snakeCase(heading)) => ({ heading, type, read, name });

/** A column whose cells may be empty. */
export const optional = (...column) => ({ ...required(...column), whenEmpty: null });

/** A column that the file may leave out altogether. It is then staged as null, and what is stored stays. */
export const extra = (column, whenEmpty = null) => ({ ...column, whenEmpty, mayBeAbsent: true });

export const active = { ...required('active', 'boolean', yesOrNo), whenEmpty: true };

/** A check across rows: `sql` selects the `line` at fault, and a `detail` for the message. */
export const check = (code, field, sql) => ({ code, field, sql });

export const checkEach = (code, field, condition) =>
  check(code, field, `select line, '' as detail from staged s where ${condition}`);

/** Skips a check when the file has invalid rows, since without them it would report false faults. */
export const needsEveryRow = (someCheck) => ({ ...someCheck, needsEveryRow: true });

export const noRepeats = (code, field, names) =>
  check(
    code,
    field,
    `select line, detail from (
       select line, min(line) over (partition by ${names.map((name) => `${name}::text collate "C"`)}) as detail
       from staged where (${names}) is not null
     ) ranked where line > detail`,
  );

export const knownMember = checkEach(
  'unknown_member',
  'beneficiaryNumber',
  'not exists (select from members m where m.beneficiary_number = s.beneficiary_number)',
);

/** A spreadsheet drops leading zeros, and the row would then be added beside the one that it means. */
export const zerosDropped = (table) =>
  check(
    'key_respelt',
    'id',
    `select line, t.id as detail from staged s join ${table} t on t.id like '0%' and ltrim(t.id, '0') = s.id
     where s.id ~ '^\\d+$' and not exists (select from ${table} where id = s.id)`,
  );
