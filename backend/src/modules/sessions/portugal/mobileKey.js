// Autenticação.gov's OAuth2 implicit grant, as its quick guide and integration manual describe it.
import { setTimeout as pause } from 'node:timers/promises';

export const NATIONAL_ID_ATTRIBUTE = 'http://interop.gov.pt/MDC/Cidadao/NIC';
export const TAX_ID_ATTRIBUTE = 'http://interop.gov.pt/MDC/Cidadao/NIF';
/** Never read, but the provider lets a foreign resident sign in only if they are in the scope. */
export const FOREIGN_DOCUMENT_ATTRIBUTES = ['DocNumber', 'DocNationality', 'DocType'].map(
  (name) => `http://interop.gov.pt/MDC/Cidadao/${name}`,
);
export const AUTHORIZATION_PATH = '/oauth/askauthorization';
export const ATTRIBUTES_PATH = '/oauthresourceserver/api/AttributeManager';

const ATTRIBUTES = [NATIONAL_ID_ATTRIBUTE, TAX_ID_ATTRIBUTE];
const SCOPE = [...ATTRIBUTES, ...FOREIGN_DOCUMENT_ATTRIBUTES].join(' ');
const CALL_TIMEOUT_MS = 10_000;

/** The provider failed. The message holds no token and nothing that the provider sent, so it can be logged. */
export class MobileKeyError extends Error {}

export function authorizationUrl({ url, clientId }, { redirectUri, state }) {
  const query = { response_type: 'token', client_id: clientId, redirect_uri: redirectUri, state };
  // The manual's examples separate attributes with %20, where URLSearchParams would write a plus.
  return `${url}${AUTHORIZATION_PATH}?${new URLSearchParams(query)}&scope=${encodeURIComponent(SCOPE)}`;
}

async function call(url, request) {
  let response;
  try {
    response = await fetch(url, {
      ...request,
      redirect: 'error',
      signal: AbortSignal.timeout(CALL_TIMEOUT_MS),
    });
  } catch {
    throw new MobileKeyError('the provider could not be reached');
  }
  const reply = await response.json().catch(() => null);
  if (!response.ok) throw new MobileKeyError(`the provider answered ${response.status}`);
  return reply;
}

async function requestAttributes(endpoint, accessToken) {
  const reply = await call(endpoint, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ token: accessToken, attributesName: ATTRIBUTES }),
  });
  if (!reply?.token || !reply.authenticationContextId)
    throw new MobileKeyError('the provider refused the token');
  return new URLSearchParams({ token: reply.token, authenticationContextId: reply.authenticationContextId });
}

/** An attribute's value; null when the person has none; undefined while it is still being fetched. */
function valueOf(attributes, name) {
  const { value, state } = attributes.find((attribute) => attribute?.name === name) ?? {};
  if (state === 'Pending') return undefined;
  if (state === 'NotAvailable') return null;
  if (typeof value === 'string') return value.trim() || null;
  return state === 'Available' ? null : undefined;
}

/**
 * Who signed in: `{ nationalId }`, or `{ taxId }` for a foreign resident, whose value is null if they have neither.
 * The manual allows one call a second, and treats what has not come after a minute as not available.
 */
export async function identify({ url, apiUrl = url, pollMs = 1000, patienceMs = 60_000 }, accessToken) {
  const endpoint = apiUrl + ATTRIBUTES_PATH;
  const deadline = performance.now() + patienceMs;
  const query = await requestAttributes(endpoint, accessToken);

  for (;;) {
    await pause(pollMs);
    const attributes = await call(`${endpoint}?${query}`);
    if (!Array.isArray(attributes)) throw new MobileKeyError('the provider sent no attributes');

    const nationalId = valueOf(attributes, NATIONAL_ID_ATTRIBUTE);
    const taxId = valueOf(attributes, TAX_ID_ATTRIBUTE);
    if (nationalId) return { nationalId };
    if (nationalId === null && taxId !== undefined) return { taxId };
    if (performance.now() >= deadline) {
      if (taxId) return { taxId };
      throw new MobileKeyError('the attributes did not come in time');
    }
  }
}
