// The checks that a request passes when it is staged, and again when it is submitted.
import { invoiceKey, validateRefundRequest } from '@beneficiary/rules';
import { assertValid, fieldProblem } from '../../shared/errors.js';
import { currentTariff } from '../tariff/index.js';

export const duplicateInvoice = () =>
  fieldProblem(409, 'duplicate_invoice', 'invoiceNumber', 'This invoice was already sent for this member');

const MEMBERS = `
  select id, active, tax_id as "taxId", birth_date as "birthDate", card_valid_until as "cardValidUntil",
    exists (
      select from refunds where member_id = m.id and provider_tax_id = $2 and invoice_key = $3
        and state <> 'draft' and not resendable and id <> $4
    ) as "hasInvoice"
  from members m where household_id = $1`;

// The database would refuse a NUL before the rules could name its field.
const searchable = (text) => text.replaceAll('\0', '');

export async function assertSendable(db, holder, request, today) {
  const invoice = [request.providerTaxId, invoiceKey(request.invoiceNumber)].map(searchable);
  const [everyone, tariff] = await Promise.all([
    db.read(MEMBERS, [holder.householdId, ...invoice, request.id]),
    currentTariff(db),
  ]);
  const member = everyone.find(({ id }) => id === request.beneficiaryId);
  if (!member) throw fieldProblem(404, 'not_found', 'beneficiaryId', 'The household has no such member');

  const members = everyone.filter(({ active }) => active);
  assertValid(validateRefundRequest(request, { today, members, tariff }));
  if (member.hasInvoice) throw duplicateInvoice();
}
