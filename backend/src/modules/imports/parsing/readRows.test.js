import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import fc from 'fast-check';
import { sampleCsv } from '../../../testing/imports.js';
import { KINDS } from '../kinds/index.js';
import { toCsv } from '../toCsv.js';
import { readRows } from './readRows.js';

async function read(kind, content, chunkSize = 65_536) {
  const bytes = Buffer.from(content);
  const chunks = Array.from({ length: Math.ceil(bytes.length / chunkSize) }, (_, at) =>
    bytes.subarray(at * chunkSize, (at + 1) * chunkSize),
  );
  const rows = [];
  const { faults, ignoredColumns } = await readRows(Readable.from(chunks), KINDS[kind], (row) =>
    rows.push(row),
  );
  return { rows, ignoredColumns, faults: faults.map(({ row, field, code }) => `${row} ${field} ${code}`) };
}

const LIMITS = 'year,category,limitQty,limitAmount';

const SAVED_FORMS = {
  'semicolons and decimal commas': 'year;category;limitQty;limitAmount\n2026;Ótica;12;1.300,50 €',
  tabs: 'year\tcategory\tlimitQty\tlimitAmount\n2026\tÓtica\t12\t1300,5\n',
  'a byte-order mark, quotes and CRLF':
    '\ufeff"year",category,limitQty,limitAmount\r\n"2026",Ótica,12,1300.50\r\n',
  'CR alone': `${LIMITS}\r2026,Ótica,12,1300.50\r`,
  'other headings in another order':
    ' Limit Amount , CATEGORY,limit_qty,Year\n"1,300.50" , Ótica ,12, 2026\n',
  'a title, a separator hint and empty rows': `sep=,\n"Limits" by year; category\n,,,\n${LIMITS}\n\n,,,\n2026,Ótica,12,1300.50\n \n`,
  'empty columns around the table': `,${LIMITS},,\n,2026,Ótica,12,1300.50,,\n`,
  'two exports joined': `${LIMITS}\n${LIMITS}\n2026,Ótica,12,1300.50\n`,
  'decomposed accents': `${LIMITS}\n2026,O\u0301tica,12,1300.50\n`,
};

for (const [form, csv] of Object.entries(SAVED_FORMS)) {
  test(`a file with ${form} is read`, async () => {
    const { rows, faults } = await read('category-limits', csv);
    assert.deepEqual(faults, []);
    assert.deepEqual(
      rows.map(({ year, category, limitQty, limitAmount }) => [year, category, limitQty, limitAmount]),
      [[2026, 'Ótica', 12, 130_050]],
    );
  });
}

const REFUSED_FORMS = {
  'no bytes': ['', '1 null file_empty'],
  'no header': ['2026,Dental,12,300.00\n', '1 null no_header'],
  'a missing column': ['Title\nyear,category,limitQty\n', '2 limitAmount missing_column'],
  'a column twice': [`${LIMITS},Year\n`, '1 year duplicate_column'],
  'Windows-1252': [Buffer.from(`${LIMITS}\n2026,Ótica,1,\n2026,Saúde,1,\n`, 'latin1'), '2 category not_utf8'],
  'UTF-16': [Buffer.from(`\ufeff${LIMITS}\n`, 'utf16le'), '1 null not_utf8'],
  'an unquoted decimal comma': [`${LIMITS}\n2026,Dental,12,300,50\n`, '2 null too_many_cells'],
  'a number shortened by a spreadsheet': [`${LIMITS}\n2026,A,,1.2E+03`, '2 limitAmount scientific_notation'],
  'a failed formula': [`${LIMITS}\n2026,Dental,#N/A,`, '2 limitQty formula_error'],
  'a required cell that is NULL': [`${LIMITS}\n2026,NULL,1,`, '2 category required'],
  'a row cut short': [`${LIMITS}\n2026,Dental,1`, '2 null too_few_cells'],
  'an open quote': [`${LIMITS}\n2026,A,,\n2026,"B,,\n2026,"C",,\n`, '3 null bad_quotes'],
  'an endless row': [`${LIMITS}\n2026,"${'x'.repeat(300_000)}`, '2 null row_too_long'],
};

for (const [form, [csv, expected]] of Object.entries(REFUSED_FORMS)) {
  test(`a file with ${form} is refused`, async () => {
    assert.deepEqual((await read('category-limits', csv)).faults, [expected]);
  });
}

test("a fault's row is the file's line, past titles, empty rows and cells of several lines", async () => {
  const csv =
    'FAQ\r\n\r\nid,topic,question,answerMarkdown,active\r\nF1,A,B,"one\r\n\r\ntwo",yes\r\n\r\nF2,A,B,C,maybe\r\n';
  const { rows, faults } = await read('faq', csv);
  assert.equal(rows[0].answerMarkdown, 'one\n\ntwo');
  assert.deepEqual(faults, ['8 active choice_invalid']);
});

test('a misspelt optional column is refused, and an unknown one pointed out', async () => {
  const withColumn = (heading) =>
    read(
      'care-types',
      sampleCsv('care-types').replace('active', `active,${heading}`).replaceAll('yes', 'yes,2027'),
    );
  assert.deepEqual((await withColumn('yaer')).faults, ['1 year column_misspelt']);
  assert.deepEqual((await withColumn('Period year')).faults, ['1 periodYears column_misspelt']);
  assert.deepEqual((await withColumn('nameEs')).ignoredColumns, ['nameEs']);
});

test('text comes through whole, wherever the chunks are cut', async () => {
  const answer = fc
    .string({ unit: fc.constantFrom(...'aç€😀",;\n '), minLength: 1 })
    .map((text) => `«${text}»`);
  const roundTrip = async (answerMarkdown, chunkSize) => {
    const filler = { id: 'F0', topic: 'A', question: 'B', answerMarkdown: 'é'.repeat(32_730), active: 'yes' };
    const { rows } = await read('faq', toCsv([filler, { ...filler, answerMarkdown }]), chunkSize);
    assert.equal(rows[1].answerMarkdown, answerMarkdown);
  };
  await fc.assert(fc.asyncProperty(answer, fc.integer({ min: 20, max: 90 }), roundTrip), {
    seed: 1,
    numRuns: 20,
  });
});
