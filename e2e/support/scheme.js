// What a test does behind the app's back: the back office's work, and a household's earlier requests.
import {
  FLAGS,
  claimedLines,
  dateAt,
  requiredEvidence,
  tariffFromReply,
  taxIdCheckDigit,
} from '@beneficiary/rules';
import { toCsv } from '../../backend/src/modules/imports/index.js';
import { createHttpClient } from '../../backend/src/testing/httpClient.js';
import { aFile, advanceTo, bodyOf, refundFields, sendingCalls } from '../../backend/src/testing/sendings.js';

export const PROVIDER_TAX_ID = '599990015';
export const IBAN = 'PT50999900010000000000167';

/** Gives `call(method, path, body)`, which resolves to the reply's body and throws on a refusal. */
function client(url, token) {
  const { send } = createHttpClient(`${url}/api`, token);
  return async (method, path, body) => {
    const reply = await send(
      method,
      path,
      body,
      typeof body === 'string' ? { 'content-type': 'text/csv' } : {},
    );
    if (reply.status >= 400) throw new Error(`${method} ${path}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  };
}

let peopleMade = 0;

function person(householdNumber, role, fullName, fields) {
  const serial = String(++peopleMade).padStart(5, '0');
  return {
    beneficiaryNumber: `7000${serial}`,
    householdNumber,
    role,
    fullName,
    birthDate: '1980-01-01',
    cardValidUntil: '2099-12-31',
    nationalId: `700${serial}`,
    taxId: `270${serial}${taxIdCheckDigit(`270${serial}`)}`,
    email: '',
    mobile: '',
    addressLine: 'Rua do Ensaio 1',
    postcode: '3000-001',
    town: 'Coimbra',
    iban: role === 'holder' ? IBAN : '',
    idDocType: 'citizen_card',
    idDocNumber: `700${serial}`,
    idDocExpiry: '2099-12-31',
    active: 'yes',
    ...fields,
  };
}

export async function connectToScheme({ url, operatorToken }) {
  const visitor = client(url);
  const operator = client(url, operatorToken);
  const { now, utcOffsetMinutes } = await visitor('GET', '/health');
  const today = dateAt(Date.parse(now), utcOffsetMinutes);

  const importRows = (kind, rows) => operator('POST', `/operator/imports/${kind}`, toCsv(rows));
  // Tests share invoice numbers between households, which raises flags that are not their subject.
  const advance = (id, state, decision) =>
    advanceTo(createHttpClient(`${url}/api`, operatorToken), { id }, state, { checked: FLAGS, ...decision });

  /** Says that one file holds every document that the request's care types require. */
  async function evidenceIn(file, request) {
    const { careDate } = request;
    const tariff = tariffFromReply(await visitor('GET', `/care-types?on=${careDate}`));
    const kinds = requiredEvidence({ lineItems: claimedLines(request), careDate }, tariff);
    return Object.fromEntries(kinds.map((kind) => [kind, file.id]));
  }

  /** A holder, Rita Ensaio, and a dependant, Duarte Ensaio, with nothing filed. */
  async function newHousehold({ holder: holderFields, dependant: dependantFields } = {}) {
    const number = `T${peopleMade}`;
    const rows = [
      person(number, 'holder', 'Rita Ensaio', holderFields),
      person(number, 'dependant', 'Duarte Ensaio', dependantFields),
    ];
    await importRows('members', rows);
    const { accessToken } = await visitor('POST', '/demo/session', { nationalId: rows[0].nationalId });
    const call = client(url, accessToken);
    const { members } = await call('GET', '/household');
    const [holder, dependant] = members.map((member, index) => ({
      ...member,
      nationalId: rows[index].nationalId,
    }));

    /** Each of `files` may give its `id`, `name` and `bytes`. The spec's two fields follow from any `lineItems`. */
    async function fileRefund({ state = 'submitted', decision, evidence, files = [{}], ...fields } = {}) {
      const request = refundFields(dependant, { careDate: today, ...fields });
      const attached = await Promise.all(files.map(aFile));
      request.evidence = evidence ?? (await evidenceIn(attached[0], request));
      const calls = sendingCalls(request, attached);
      for (const step of Object.values(calls))
        await bodyOf(createHttpClient(`${url}/api`, accessToken).call(step));
      await advance(request.id, state, decision);
      return call('GET', `/refunds/${request.id}`);
    }
    return { holder, dependant, call, fileRefund };
  }

  return { url, today, visitor, operator, importRows, advance, newHousehold };
}
