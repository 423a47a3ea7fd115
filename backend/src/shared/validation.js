import { isDate } from '@beneficiary/rules';
import Ajv from 'ajv';
import { invalid } from './errors.js';
import { isUuid } from './uuid.js';

const MAX_LISTED_FAULTS = 20;
const OPTIONS = {
  allErrors: true,
  allowUnionTypes: true,
  removeAdditional: true,
  useDefaults: true,
  formats: { uuid: isUuid, date: isDate, binary: true },
};

/** Ids are compared as text, so each is put in lower case as it is checked. */
const LOWER_CASE = {
  keyword: 'x-lower-case',
  type: 'string',
  modifying: true,
  schema: false,
  validate(text, { parentData, parentDataProperty }) {
    parentData[parentDataProperty] = text.toLowerCase();
    return true;
  },
};

/** An address holds only text, so its values are converted. A body's are not: `true` is not one cent. */
export function createValidatorCompiler() {
  const forBodies = new Ajv(OPTIONS).addKeyword(LOWER_CASE);
  // With strict numbers, text that converts to Infinity would skip the minimum and the maximum.
  const forAddresses = new Ajv({ ...OPTIONS, coerceTypes: true, strictNumbers: false }).addKeyword(
    LOWER_CASE,
  );
  return ({ schema, httpPart }) => (httpPart === 'body' ? forBodies : forAddresses).compile(schema);
}

/** `/lineItems/1/quantity` is `lineItems.1.quantity`, as the rules name it. A list's own item goes by the list's name. */
const fieldOf = ({ instancePath, params }) =>
  [...instancePath.split('/'), params.missingProperty]
    .filter(Boolean)
    .join('.')
    .replace(/\.\d+$/, '');

export function toSchemaProblem(faults, httpPart) {
  const listed = faults.slice(0, MAX_LISTED_FAULTS).map((fault) => ({
    field: fieldOf(fault) || httpPart,
    message: fault.params.missingProperty ? 'is required' : fault.message,
  }));
  return invalid(
    listed.map(({ field }) => ({ field, code: 'invalid' })),
    listed.map(({ field, message }) => `${field} ${message}`).join('; '),
  );
}
