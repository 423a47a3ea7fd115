// Every call that the app makes. The stand-in beside the tests has the same functions.
import { http } from './httpClient';

const HEALTH_TIMEOUT_MS = 6_000;
// Five files of 10 MB over a poor signal.
const TRANSFER_TIMEOUT_MS = 10 * 60_000;

const get = (path, params) => http.get(path, { params });
const itemsOf = async (path, params) => (await get(path, params)).items;

/** Each file is `{ id, name, part }`, where `part` is what this platform's FormData accepts. */
function upload(path, files, { onProgress } = {}) {
  const form = new FormData();
  for (const { id, name, part } of files) form.append(id, part, name);
  return http.post(path, form, {
    timeout: TRANSFER_TIMEOUT_MS,
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
}

export const api = {
  getHealth: () => http.get('/health', { timeout: HEALTH_TIMEOUT_MS }),

  createSession: ({ code, codeVerifier }) => http.post('/auth/session', { code, codeVerifier }),
  refreshSession: (refreshToken) => http.post('/auth/refresh', { refreshToken }),
  deleteSession: (accessToken) =>
    http.delete('/auth/session', { headers: { Authorization: `Bearer ${accessToken}` } }),

  getHousehold: () => get('/household'),
  requestContactChange: (change) => http.post('/contact-changes', change),

  listRefunds: (filters) => get('/refunds', filters),
  getRefund: (id) => get(`/refunds/${id}`),
  stageRefund: (request) => http.post('/refunds', request),
  uploadDocuments: (id, files, options) => upload(`/refunds/${id}/documents`, files, options),
  submitRefund: (id, documentIds) => http.post(`/refunds/${id}/submit`, { documentIds }),
  deleteRefund: (id) => http.delete(`/refunds/${id}`),
  downloadDocument: (id, documentId) =>
    http.get(`/refunds/${id}/documents/${documentId}`, {
      responseType: 'arraybuffer',
      timeout: TRANSFER_TIMEOUT_MS,
    }),
  readInvoice: async (file) => (await upload('/invoice-readings', [file])).invoice,
  checkInvoice: (invoice) => http.post('/invoice-checks', invoice),
  listMovements: (limit) => itemsOf('/movements', { limit }),

  listLimits: (year) => itemsOf('/limits', { year }),
  listCareTypes: (year) => itemsOf('/care-types', { year }),
  getGlobalPosition: (year) => get('/global-position', { year }),
  listSupportBrackets: () => itemsOf('/support-brackets'),

  searchProviders: (search) => get('/providers', search),
  listSpecialties: () => itemsOf('/specialties'),
  findPlaces: (q) => itemsOf('/places', { q }),

  listFaq: () => itemsOf('/faq'),
  listContacts: () => itemsOf('/contacts'),
  listNews: (cursor) => get('/news', { cursor }),
};
