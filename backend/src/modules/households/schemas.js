import { CONTACT_FIELDS } from '@beneficiary/rules';
import {
  array,
  boolean,
  date,
  instant,
  nullable,
  object,
  oneOf,
  string,
  uuid,
} from '../../shared/schemas.js';

export const contactFields = Object.fromEntries(CONTACT_FIELDS.map((field) => [field, nullable(string)]));

const outcome = object({
  id: uuid,
  state: oneOf(['accepted', 'refused']),
  fields: object({}, contactFields),
  reason: nullable(string),
  decidedAt: instant,
});

export const contactSchema = object({
  beneficiaryId: uuid,
  ...contactFields,
  pendingChange: boolean,
  pending: nullable(object({}, contactFields)),
  outcomes: {
    ...array(outcome),
    description: 'Decided changes that the holder has not yet seen, oldest first',
  },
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
