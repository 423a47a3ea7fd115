// Every call that the app makes. The stand-in beside the tests has the same functions.
import { DOCUMENT_TYPES } from '@beneficiary/rules';
import { http, transfer } from './httpClient';

const HEALTH_TIMEOUT_MS = 6_000;

// Each call names something that its reply must have, since a gateway can answer 200 with a page of its own.
const having = (field) => ({ isExpected: ({ data }) => data?.[field] !== undefined });
const A_LIST = having('items');
const A_REFUND = having('timeline');
const A_CONTACT = having('pendingChange');
const TOKENS = having('accessToken');
const NOTHING = { isExpected: ({ status }) => status === 204 };
const A_FILE = { isExpected: ({ headers }) => DOCUMENT_TYPES.includes(headers['content-type']) };

const bodyOf = async (call) => (await call).data;
const get = (path, config) => bodyOf(http.get(path, config));
const post = (path, body, config) => bodyOf(http.post(path, body, config));
const remove = (path, config) => bodyOf(http.delete(path, { ...NOTHING, ...config }));
const pageOf = (path, params) => get(path, { ...A_LIST, params });
const itemsOf = async (path, params) => (await pageOf(path, params)).items;

/** Each file is `{ id, name, part }`, where `part` is what this platform's FormData accepts. */
function upload(url, files, config) {
  const data = new FormData();
  for (const { id, name, part } of files) data.append(id, part, name);
  const headers = { 'Content-Type': 'multipart/form-data' };
  return bodyOf(transfer({ method: 'post', url, data, headers, ...config }));
}

/** Resolves to null if the tariff is still the one that came with `etag`. */
async function getTariff(year, etag) {
  const { status, data, headers } = await http.get('/care-types', {
    params: { year },
    headers: { 'If-None-Match': etag },
    validateStatus: (code) => code === 200 || code === 304,
    isExpected: (response) => response.status === 304 || A_LIST.isExpected(response),
  });
  // iOS answers a 304 from its own cache, as a 200.
  if (status === 304 || (etag && headers.etag === etag)) return null;
  const { items, otherRows, categoryLimits } = data;
  return { items, otherRows, categoryLimits, etag: headers.etag };
}

export const api = {
  getHealth: () => get('/health', { ...having('now'), timeout: HEALTH_TIMEOUT_MS }),

  createSession: ({ code, codeVerifier }) => post('/auth/session', { code, codeVerifier }, TOKENS),
  refreshSession: (refreshToken) => post('/auth/refresh', { refreshToken }, TOKENS),
  deleteSession: (accessToken) =>
    remove('/auth/session', { headers: { Authorization: `Bearer ${accessToken}` } }),

  getHousehold: () => get('/household', having('members')),
  requestContactChange: (change) => post('/contact-changes', change, A_CONTACT),
  withdrawContactChange: (beneficiaryId) =>
    remove('/contact-changes', { ...A_CONTACT, params: { beneficiaryId } }),
  markOutcomeSeen: (id) => post(`/contact-changes/${id}/seen`, {}, A_CONTACT),

  listRefunds: (filters) => pageOf('/refunds', filters),
  getRefund: (id) => get(`/refunds/${id}`, A_REFUND),
  stageRefund: (request, { signal } = {}) => post('/refunds', request, { ...A_REFUND, signal }),
  uploadDocuments: (id, files, { onProgress, signal, attemptId } = {}) =>
    upload(`/refunds/${id}/documents`, files, { ...A_REFUND, onProgress, signal, params: { attemptId } }),
  submitRefund: (id, submission, { signal } = {}) =>
    post(`/refunds/${id}/submit`, submission, { ...A_REFUND, signal }),
  closeAttempt: (id, attemptId) => post(`/refunds/${id}/attempts/${attemptId}/close`, {}, A_REFUND),
  deleteRefund: (id) => remove(`/refunds/${id}`),
  downloadDocument: (id, documentId) =>
    bodyOf(
      transfer({ ...A_FILE, url: `/refunds/${id}/documents/${documentId}`, responseType: 'arraybuffer' }),
    ),
  readInvoice: (file, { signal } = {}) =>
    upload('/invoice-readings', [file], { ...having('invoice'), signal }),
  checkInvoice: (invoice) => post('/invoice-checks', invoice, having('similar')),
  listMovements: (limit) => itemsOf('/movements', { limit }),

  listLimits: (year) => itemsOf('/limits', { year, inUse: true }),
  getTariff,
  getGlobalPosition: (year) => get('/global-position', { ...having('byMember'), params: { year } }),
  listSupportBrackets: () => itemsOf('/support-brackets'),

  searchProviders: (search) => pageOf('/providers', search),
  listSpecialties: () => itemsOf('/specialties'),
  findPlaces: (q) => itemsOf('/places', { q }),

  listFaq: () => itemsOf('/faq'),
  listContacts: () => itemsOf('/contacts'),
  listNews: (cursor) => pageOf('/news', { cursor }),
};
