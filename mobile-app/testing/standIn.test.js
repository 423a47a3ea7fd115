// The stand-in is only useful while it answers as the backend does.
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { COIMBRA, JOAO, makeRefund, today } from './fixtures';
import { failWith, server, standIn } from './standIn';

// With this in place of axios, each of the real client's functions gives the route that it calls.
jest.mock('../shared/services/httpClient', () => {
  const route = (method) => async (url) => ({
    method,
    url,
    items: { method, url, unwrap: 'items' },
    invoice: { method, url, unwrap: 'invoice' },
  });
  return { http: { get: route('get'), post: route('post'), delete: route('delete') } };
});
const { api } = jest.requireActual('../shared/services/apiClient');

const SENT = makeRefund({ state: 'paid', amountRefundedCents: 2000 });
const DRAFT = makeRefund({ state: 'draft', invoiceNumber: 'FT 2', timeline: [] });
const FILE = { id: randomUUID(), name: 'invoice.pdf', part: new Blob([]) };
const YEAR = Number(today().slice(0, 4));
const { id, beneficiaryId, careTypeCode, careDate, providerTaxId, invoiceNumber, amountClaimedCents } = DRAFT;

const ARGUMENTS = {
  createSession: [{ code: 'code', codeVerifier: 'verifier' }],
  requestContactChange: [{ beneficiaryId: JOAO.id, email: 'joao@example.org' }],
  getRefund: [SENT.id],
  stageRefund: [
    { id, beneficiaryId, careTypeCode, careDate, providerTaxId, invoiceNumber, amountClaimedCents },
  ],
  uploadDocuments: [DRAFT.id, [FILE]],
  submitRefund: [DRAFT.id, [FILE.id]],
  readInvoice: [FILE],
  checkInvoice: [{ ...SENT, id: randomUUID() }],
  listMovements: [5],
  listLimits: [YEAR],
  getGlobalPosition: [YEAR],
  searchProviders: [{ ...COIMBRA, radiusKm: 10 }],
  findPlaces: ['coim'],
};
const WITHOUT_JSON = ['deleteSession', 'deleteRefund', 'downloadDocument'];

let openApi;
beforeAll(() => {
  const script = path.join(__dirname, '../../scripts/printOpenApi.js');
  openApi = JSON.parse(execFileSync(process.execPath, [script], { encoding: 'utf8' }));
});

function replySchema({ method, url, unwrap }) {
  const matches = (template) =>
    new RegExp(`^(/api)?${url}$`.replace(/[0-9a-f-]{36}/g, '\\{\\w+\\}')).test(template);
  const { responses } = openApi.paths[Object.keys(openApi.paths).find(matches)][method];
  const { schema } = (responses[200] ?? responses[201]).content['application/json'];
  return unwrap ? schema.properties[unwrap] : schema;
}

/** The backend sends no field that its schema does not name, so the stand-in may not either. */
function exact(schema) {
  if (schema.items) return { ...schema, items: exact(schema.items) };
  if (!schema.properties) return schema;
  const properties = Object.fromEntries(
    Object.entries(schema.properties).map(([name, part]) => [name, exact(part)]),
  );
  return { ...schema, properties, additionalProperties: false };
}

test("it has the API client's functions", () => {
  expect(Object.keys(standIn).sort()).toEqual(Object.keys(api).sort());
});

test.each(Object.keys(api).filter((name) => !WITHOUT_JSON.includes(name)))(
  "its reply to %s fits the backend's schema",
  async (name) => {
    server.refunds = JSON.parse(JSON.stringify([SENT, DRAFT]));
    server.invoice = {
      providerTaxId,
      buyerTaxId: null,
      date: careDate,
      invoiceNumber,
      totalCents: 3000,
      documentType: 'FT',
      usable: true,
    };
    const args = ARGUMENTS[name] ?? [];
    const validate = addFormats(new Ajv({ strict: false })).compile(
      exact(replySchema(await api[name](...args))),
    );
    const reply = await standIn[name](...args);

    validate(reply);
    expect(validate.errors).toBeNull();
    expect(reply.items ?? reply).not.toEqual([]);
  },
);

test.each([
  [401, { status: 401 }],
  [409, { status: 409, code: 'duplicate_invoice', field: 'invoiceNumber' }],
  ['5xx', { status: 503 }],
  ['timeout', { status: 0 }],
])('its %s switch fails a call without carrying it out', async (failure, error) => {
  failWith(failure, 'stageRefund');
  await expect(standIn.stageRefund(...ARGUMENTS.stageRefund)).rejects.toMatchObject(error);
  expect(server.refunds).toEqual([]);
});
