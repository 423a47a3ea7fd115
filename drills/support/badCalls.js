// Spoils a good call in one place, so that it gets as far into the server as it can.
import { readFileSync, readdirSync } from 'node:fs';
import fc from 'fast-check';

const SAMPLES = new URL('../../docs/samples/', import.meta.url);
const NO_SUCH_ID = '00000000-0000-4000-8000-000000000000';

const awkwardText = fc.oneof(
  fc.constantFrom(
    ...[
      '',
      ' ',
      '\0',
      'a\0b',
      '\ud800',
      '\u202e',
      '💥',
      '%',
      '_',
      '\\',
      '"',
      "' or 1=1 --",
      '<script>',
      '=1+1',
      'a & !(',
      'null',
      'true',
    ],
    ...['__proto__', 'constructor', NO_SUCH_ID, '9'.repeat(400), 'é'.repeat(2000), 'x'.repeat(9000)],
    ...[
      '-1',
      '0',
      '1.5',
      '1e309',
      '1e-400',
      'NaN',
      'Infinity',
      '2147483648',
      '9007199254740993',
      '1.234',
      '91',
      '-181',
      '3000-001',
    ],
    ...[
      '0000-00-00',
      '0000-01-01',
      '2027-02-30',
      '9999-12-31',
      '10000-01-01',
      '2027-01-01T25:00:00Z',
      '31/02/2027',
    ],
  ),
  fc.string({ unit: 'binary' }),
  fc.oneof(fc.integer(), fc.double()).map(String),
  // The look of a page's cursor.
  fc
    .array(
      fc.oneof(
        fc.jsonValue({ maxDepth: 1 }),
        fc.constantFrom('2027-02-30T00:00:00.000Z', '2027-01-01T00:00:00.000Z', 1e30),
      ),
      { maxLength: 3 },
    )
    .map((parts) => Buffer.from(JSON.stringify(parts)).toString('base64url')),
);

const awkwardValue = fc.oneof(
  { weight: 3, arbitrary: awkwardText },
  fc.constantFrom(
    undefined,
    null,
    true,
    -1,
    0,
    0.5,
    2 ** 31,
    2 ** 53,
    1e300,
    [],
    [null],
    {},
    Array(1500).fill(NO_SUCH_ID),
  ),
  fc.jsonValue({ maxDepth: 2 }),
);

const awkwardBody = fc.oneof(
  fc.constantFrom(
    '',
    '{',
    'null',
    '[]',
    '"text"',
    '{"__proto__":{}}',
    '['.repeat(30_000),
    `{"a":"${'x'.repeat(70_000)}"}`,
  ),
  fc.constantFrom(
    '--b\r\n',
    '--b--',
    '--b\r\nContent-Disposition: form-data; name="a"; filename="a"\r\n\r\ncut short',
  ),
  fc.uint8Array({ maxLength: 200 }),
);

const mediaType = fc.constantFrom(
  ...[
    'application/json',
    'application/json',
    'text/plain',
    'text/csv',
    'application/xml',
    ';;',
    'application/json; charset=utf-16',
  ],
  ...['multipart/form-data', 'multipart/form-data; boundary=b'],
);

const inAddress = awkwardText.map((text) => encodeURIComponent(Buffer.from(text).toString()));
const brokenEscape = fc.constantFrom('%', '%E0%A4', '%00', '%FF');

const spoilOne = (names, value, put) =>
  names.length === 0 ? [] : [fc.tuple(fc.constantFrom(...names), value).map(([name, bad]) => put(name, bad))];

/** A sample file of any kind of import, with one cell spoilt. */
function spoiltImport(call) {
  const files = readdirSync(SAMPLES).map((name) => [
    name.replace('.csv', ''),
    readFileSync(new URL(name, SAMPLES), 'utf8'),
  ]);
  return fc.tuple(fc.constantFrom(...files), fc.nat(), awkwardText).map(([[kind, csv], at, bad]) => {
    const pieces = csv.split(/([,\n])/);
    return { ...call, params: { kind }, body: pieces.with((at % (pieces.length >> 1)) * 2, bad).join('') };
  });
}

/** The paths of a JSON schema's fields at every depth, as `['lineItems', 0, 'quantity']`. */
const fieldPaths = (schema) =>
  Object.entries(schema?.items ? { 0: schema.items } : (schema?.properties ?? {})).flatMap(([key, inner]) => {
    const step = schema.items ? 0 : key;
    return [[step], ...fieldPaths(inner).map((path) => [step, ...path])];
  });

function withValueAt(good, [step, ...rest], bad) {
  if (step === undefined) return bad;
  return Object.assign(step === 0 ? [] : {}, good, { [step]: withValueAt(good?.[step], rest, bad) });
}

/** `operation` is the route's entry in the OpenAPI document, which names the optional fields too. */
export function badCalls(call, method, operation) {
  const queryNames = (operation.parameters ?? [])
    .filter((parameter) => parameter.in === 'query')
    .map(({ name }) => name);
  const bodyPaths = fieldPaths(operation.requestBody?.content['application/json']?.schema);
  const goodQuery = new URLSearchParams(call.query);
  const ways = [
    ...spoilOne(Object.keys(call.params ?? {}), fc.oneof(inAddress, brokenEscape), (name, bad) => ({
      ...call,
      params: { ...call.params, [name]: bad },
    })),
    ...spoilOne(queryNames, awkwardText, (name, bad) => ({ ...call, query: { ...call.query, [name]: bad } })),
    ...spoilOne(queryNames, awkwardText, (name, bad) => ({ ...call, query: { [name]: bad } })),
    ...spoilOne(bodyPaths, awkwardValue, (path, bad) => ({
      ...call,
      body: withValueAt(call.body, path, bad),
    })),
    ...spoilOne(call.files ? ['id', 'name', 'bytes'] : [], awkwardText, (name, bad) => ({
      ...call,
      files: [{ ...call.files[0], [name]: bad }],
    })),
    ...(call.type === 'text/csv' ? [spoiltImport(call)] : []),
  ].map((arbitrary) => ({ arbitrary, weight: 5 }));

  return fc.oneof(
    ...ways,
    fc
      .tuple(fc.constantFrom('other', ...queryNames), brokenEscape)
      .map(([name, bad]) => ({ ...call, query: `${goodQuery}&${name}=${bad}` })),
    fc.stringMatching(/^[\w.=-]{0,80}$/).map((token) => ({ ...call, token })),
    ...(method === 'GET'
      ? []
      : [
          fc
            .record({ body: awkwardBody, type: mediaType })
            .map((raw) => ({ ...call, files: undefined, ...raw })),
        ]),
  );
}
