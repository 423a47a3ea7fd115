import { CONTACT_FIELDS } from '@beneficiary/rules';
import { array, boolean, date, nullable, object, oneOf, string, uuid } from '../../shared/schemas.js';

export const contactFields = Object.fromEntries(CONTACT_FIELDS.map((field) => [field, nullable(string)]));

export const contactSchema = object({
  beneficiaryId: uuid,
  ...contactFields,
  pendingChange: boolean,
  pending: nullable(object({}, contactFields)),
});

const member = object({
  id: uuid,
  householdId: uuid,
  role: oneOf(['holder', 'dependant']),
  fullName: string,
  beneficiaryNumber: string,
  birthDate: date,
  cardValidUntil: date,
  cardQrPayload: string,
  taxId: nullable(string),
  contact: contactSchema,
});

export const householdSchema = object({ id: uuid, holderId: uuid, members: array(member) });
