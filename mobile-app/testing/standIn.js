// The backend's local stand-in: the API client's functions, answered from fixtures, with switches for failures.
// standIn.faults.js checks that it answers as the backend does.
import {
  contactChanges,
  createSearch,
  mainInvoice,
  SESSION_IDLE_SECONDS,
  validateContactChanges,
} from '@beneficiary/rules';
import { randomUUID } from 'node:crypto';
import { ApiError, cancelledError, gatewayError } from '../shared/services/apiError';
import { noteNoReply } from '../shared/services/connectionStore';
import { lapseSession } from '../shared/services/session/sessionStore';
import { server, startingData, today } from './fixtures';
import { REFUND_CALLS, refuse, refuseWith } from './standInRefunds';
import { REPORT_CALLS } from './standInReports';
import { getTariff } from './standInTariff';

export { server };

const switches = new Map();

/**
 * Makes one of the calls, or all of them with `*`, fail with `401`, `409`, `5xx`, `html` or `timeout` until it is
 * switched off with null. `lost_reply` is a timeout that comes after the call has taken effect. A `stall` lasts
 * until the call is cancelled.
 */
export const failWith = (failure, call = '*') => switches.set(call, failure);

function noReply() {
  noteNoReply();
  return new ApiError(0);
}

const FAILURES = {
  401() {
    lapseSession();
    return new ApiError(401, { code: 'unauthorized' });
  },
  409: () => new ApiError(409, { code: 'duplicate_invoice', field: 'invoiceNumber' }),
  '5xx': () => new ApiError(503, { code: 'unavailable' }),
  html: gatewayError,
  timeout: noReply,
  lost_reply: noReply,
};

export function issueTokens() {
  const iat = Math.floor(Date.now() / 1000);
  const claims = { sub: server.household.holderId, iat, exp: iat + SESSION_IDLE_SECONDS };
  return {
    accessToken: `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`,
    refreshToken: randomUUID(),
  };
}

function contactWhere(isWanted) {
  return server.household.members.map(({ contact }) => contact).find(isWanted) ?? refuse(404, 'not_found');
}
const contactOf = (id) => contactWhere(({ beneficiaryId }) => beneficiaryId === id);

const findPlaces = (q) => createSearch(server.places, ({ name, district }) => [name, district])(q);
const hasWords = (q, provider) =>
  createSearch([provider], ({ name, specialty, town }) => [name, specialty, town])(q).length > 0;

function placeNamed(town) {
  const [place, other] = findPlaces(town);
  if (!place || other) refuse(422, place ? 'ambiguous_town' : 'unknown_town', 'town');
  const { municipality: _municipality, ...centre } = place;
  return centre;
}

const sortedBy = (field, rows) =>
  [...rows].sort((first, second) => first[field].localeCompare(second[field]));

const CALLS = {
  getHealth: () => ({ status: 'ok', now: new Date().toISOString(), utcOffsetMinutes: 0, demo: false }),
  createSession: issueTokens,
  refreshSession: issueTokens,
  deleteSession() {},

  getHousehold: () => server.household,
  requestContactChange({ beneficiaryId, ...edited }) {
    const contact = contactOf(beneficiaryId);
    const pending = contactChanges(contact, edited);
    if (Object.keys(pending).length === 0) refuse(422, 'no_changes');
    refuseWith(validateContactChanges(pending, { accepted: contact, today: today() }));
    return Object.assign(contact, { pendingChange: true, pending });
  },
  withdrawContactChange: (id) => Object.assign(contactOf(id), { pendingChange: false, pending: null }),
  markOutcomeSeen(id) {
    const contact = contactWhere(({ outcomes }) => outcomes.some((outcome) => outcome.id === id));
    return Object.assign(contact, { outcomes: contact.outcomes.filter((outcome) => outcome.id !== id) });
  },

  ...REFUND_CALLS,
  ...REPORT_CALLS,
  downloadDocument: () => new Uint8Array(Buffer.from('%PDF-1.4')).buffer,
  readInvoice({ name }) {
    const invoices = server.invoicesByFileName[name] ?? (server.invoice ? [server.invoice] : []);
    return { invoice: mainInvoice(invoices), invoices };
  },

  getTariff,
  listSupportBrackets: () => sortedBy('supportType', server.supportBrackets),

  searchProviders: ({ town, radiusKm, specialty, q = '' }) => ({
    items: server.providers.filter(
      (provider) =>
        provider.distanceKm <= radiusKm &&
        (!specialty || provider.specialty === specialty) &&
        hasWords(q, provider),
    ),
    next: null,
    centre: town ? placeNamed(town) : null,
  }),
  listSpecialties: () =>
    [...new Set(server.providers.map(({ specialty }) => specialty))].map((name) => ({ name })),
  findPlaces,

  listFaq: () => server.faq,
  listContacts: () => server.contacts,
  listNews: () => ({ items: server.news, next: null }),
};

const asIfSent = (reply) => (reply && !reply.byteLength ? JSON.parse(JSON.stringify(reply)) : reply);

async function answer(name, args) {
  const failure = switches.get(name) ?? switches.get('*');
  const signal = args.at(-1)?.signal;
  if (failure === 'stall' && !signal?.aborted)
    await new Promise((resolve) => signal?.addEventListener('abort', resolve));
  if (signal?.aborted) throw cancelledError();
  const reply = !failure || failure === 'lost_reply' ? CALLS[name](...args) : undefined;
  if (failure) throw FAILURES[failure]();
  return asIfSent(reply);
}

/** Each function is a Jest mock, so a test can see its calls or give it one other answer. */
export const standIn = Object.fromEntries(Object.keys(CALLS).map((name) => [name, jest.fn()]));

export function resetStandIn() {
  Object.assign(server, startingData());
  switches.clear();
  for (const [name, call] of Object.entries(standIn))
    call.mockReset().mockImplementation((...args) => answer(name, args));
}
