// Every route of `serve`: who may call it, and a good call to it. The access test and the bad-request drill read it.
import { randomUUID } from 'node:crypto';
import { APP_RETURN_ADDRESS } from '../shared/settings.js';
import { addHousehold } from './fixtures.js';
import { formOf } from './httpClient.js';
import {
  aFile,
  advanceTo,
  bodyOf,
  refundFields,
  sendRefund,
  sendingCalls,
  stageWithFile,
} from './sendings.js';

/** A signed-in household with requests in several states, a payment run, a staged draft, a pending change and a retired member. It needs the small tariff. */
export async function setScene({ db, clock, signIn, operator }) {
  const { holder, dependants } = await addHousehold(db, { dependants: [{}, { active: false }] });
  const client = await signIn(holder);
  const newRequest = refundFields(holder, { careDate: clock.today() });
  const requestIn = async (state) =>
    advanceTo(operator, await sendRefund(client, holder, { careDate: clock.today() }), state);
  const sent = await requestIn('under_review');
  const awaiting = await requestIn('awaiting_documents');
  await requestIn('approved');
  const { run } = await bodyOf(operator.post('/operator/payments'));
  const approved = await requestIn('approved');
  // For `next` to take.
  await requestIn('submitted');
  const draft = await stageWithFile(client, refundFields(holder, { careDate: clock.today() }));
  await bodyOf(client.post('/contact-changes', { beneficiaryId: holder.id, email: 'new@example.org' }));
  const [change] = await db.query('select id from contact_changes where member_id = $1', [holder.id]);
  return {
    holder,
    retired: dependants[1],
    client,
    newRequest,
    sent,
    awaiting,
    approved,
    run,
    draft,
    change,
    file: await aFile(),
    year: clock.year(),
  };
}

const none = () => ({});
const theRequest = ({ sent }) => ({ params: { id: sent.id } });
const itsDocument = ({ sent }) => ({ params: { id: sent.id, documentId: sent.documents[0].id } });
const theHolder = ({ holder }) => ({ params: { memberId: holder.beneficiaryNumber } });
const theRun = ({ run }) => ({ params: { id: run.id } });
const theChange = ({ change }) => ({ params: { id: change.id }, body: {} });

// `status` is what the rightful caller gets. A call that names a household's things is 404 for any other household.
const anyone = (call = none, status = 200) => ({ access: 'public', call, status });
const anyHolder = (call = none, status = 200) => ({ access: 'holder', call, status });
const itsHolder = (call, status = 200) => ({ access: 'holder', call, status, namesHousehold: true });
const operator = (call = none, status = 200) => ({ access: 'operator', call, status });

export const ROUTE_TABLE = {
  'GET /health': anyone(),
  'GET /openapi.json': anyone(),
  'GET /auth/start': anyone(
    () => ({ query: { codeChallenge: 'c'.repeat(43), returnTo: APP_RETURN_ADDRESS } }),
    302,
  ),
  'GET /auth/callback': anyone(),
  'POST /auth/callback': anyone(() => ({ body: { accessToken: 'unknown', state: 'unknown' } }), 409),
  'POST /auth/session': anyone(() => ({ body: { code: 'unknown', codeVerifier: 'unknown' } }), 401),
  'POST /auth/refresh': anyone(() => ({ body: { refreshToken: 'unknown' } }), 401),
  'GET /care-types': anyone(({ year }) => ({ query: { year } })),
  'GET /support-brackets': anyone(),
  'GET /faq': anyone(),
  'GET /contacts': anyone(),
  'GET /news': anyone(),
  'GET /providers': anyone(() => ({ query: { lat: 40.2, lng: -8.4, radiusKm: 10, q: 'clinic' } })),
  'GET /specialties': anyone(),
  'GET /places': anyone(() => ({ query: { q: 'Coimbra' } })),

  'DELETE /auth/session': anyHolder(none, 204),
  'GET /household': anyHolder(),
  'GET /refunds': anyHolder(({ year }) => ({ query: { state: 'under_review', year } })),
  'GET /movements': anyHolder(() => ({ query: { limit: 5 } })),
  'GET /global-position': anyHolder(({ year }) => ({ query: { year } })),
  'POST /invoice-readings': anyHolder(({ file }) => ({ files: [file] })),
  'POST /invoice-checks': anyHolder(({ sent: { providerTaxId, invoiceNumber } }) => ({
    body: { providerTaxId, invoiceNumber },
  })),

  'GET /limits': itsHolder(({ holder, year }) => ({ query: { beneficiaryId: holder.id, year } })),
  'POST /contact-changes': itsHolder(({ holder }) => ({
    body: { beneficiaryId: holder.id, mobile: '910000009' },
  })),
  'DELETE /contact-changes': itsHolder(({ holder }) => ({ query: { beneficiaryId: holder.id } })),
  'POST /contact-changes/:id/seen': itsHolder(({ change }) => ({ params: { id: change.id } })),
  'POST /refunds': itsHolder(({ newRequest }) => ({ body: newRequest })),
  'GET /refunds/:id': itsHolder(theRequest),
  'GET /refunds/:id/documents/:documentId': itsHolder(itsDocument),
  'POST /refunds/:id/documents': itsHolder(({ draft, file }) => ({
    params: { id: draft.id },
    files: [file],
  })),
  'POST /refunds/:id/submit': itsHolder(({ draft }) => ({
    params: { id: draft.id },
    body: sendingCalls(draft, [draft.file]).submit.json,
  })),
  'POST /refunds/:id/attempts/:attemptId/close': itsHolder(({ draft }) => ({
    params: { id: draft.id, attemptId: randomUUID() },
  })),
  'DELETE /refunds/:id': itsHolder(({ draft }) => ({ params: { id: draft.id } }), 204),

  'GET /operator/audit': operator(),
  'GET /operator/refunds': operator(() => ({ query: { state: 'under_review' } })),
  'POST /operator/refunds/next': operator(),
  'GET /operator/refunds/:id': operator(theRequest),
  'GET /operator/refunds/:id/documents/:documentId': operator(itsDocument),
  'POST /operator/refunds/:id/transitions': operator((scene) => ({
    ...theRequest(scene),
    body: { to: 'approved', quantity: 1 },
  })),
  'POST /operator/refunds/:id/corrections': operator(({ approved }) => ({
    params: { id: approved.id },
    body: { amountRefundedCents: 1500, message: 'Part of it was not care' },
  })),
  'POST /operator/refunds/:id/resume': operator(({ awaiting }) => ({
    params: { id: awaiting.id },
    body: { message: 'The prescription came by post' },
  })),
  'POST /operator/payments': operator(),
  'GET /operator/payments': operator(),
  'GET /operator/payments/:id': operator(theRun),
  'GET /operator/payments/:id/file': operator(theRun),
  'POST /operator/payments/:id/done': operator((scene) => ({ ...theRun(scene), body: { returned: [] } })),
  'GET /operator/members/:memberId': operator(theHolder),
  'GET /operator/members/:memberId/export': operator(theHolder),
  'GET /operator/members/:memberId/refunds/:id/documents/:documentId': operator((scene) => ({
    params: { ...theHolder(scene).params, ...itsDocument(scene).params },
  })),
  'POST /operator/members/:memberId/erase': operator(({ retired }) => ({ params: { memberId: retired.id } })),
  'GET /operator/documents': operator(),
  'POST /operator/documents/move': operator(() => ({ body: { cursor: randomUUID() } }), 409),
  'GET /operator/changes': operator(),
  'POST /operator/changes/:id/accept': operator(theChange),
  'POST /operator/changes/:id/refuse': operator(theChange),
  'POST /operator/imports/:kind': operator(() => ({
    params: { kind: 'category-limits' },
    query: { dryRun: true },
    type: 'text/csv',
    body: 'year,category,limitQty,limitAmount\n2026,Dental,10,250\n',
  })),
};

/** Makes a call of the table's form. A `type` goes with a body that is sent as it is. */
export function callRoute(client, route, { params, query, body, files, type }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) => params[name]);
  const search = typeof query === 'string' ? query : new URLSearchParams(query);
  return client.send(
    method,
    `${path}?${search}`,
    files ? formOf(files) : body,
    type && { 'content-type': type },
  );
}
