// The checks that a request passes when it is staged, and again when it is submitted.
import { invoiceKey, isDate, payoutIban, validateRefundRequest, yearOf } from '@beneficiary/rules';
import { assertValid, fieldProblem } from '../../shared/errors.js';

export const duplicateInvoice = () =>
  fieldProblem(409, 'duplicate_invoice', 'invoiceNumber', 'This invoice was already sent for this member');

const CIRCUMSTANCES = `
  select m.active, m.tax_id as "taxId", m.iban, (select iban from members where id = $3) as "holderIban",
    (select active from care_type_in($4, $5)) as "careTypeActive",
    exists (
      select from refunds
      where member_id = m.id and provider_tax_id = $6 and invoice_key = $7
        and state <> 'draft' and not resendable and id <> $8
    ) as duplicate
  from members m where m.household_id = $1 and m.id = $2`;

// The database would refuse a NUL before the rules could name its field.
const searchable = (text) => text.replaceAll('\0', '');

/** Throws the request's faults. Resolves to the IBAN that it would be paid to, or null. */
export async function assertSendable(db, holder, request, today) {
  const [found] = await db.query(CIRCUMSTANCES, [
    holder.householdId,
    request.beneficiaryId,
    holder.id,
    request.careTypeCode,
    yearOf(isDate(request.careDate) ? request.careDate : today),
    searchable(request.providerTaxId),
    searchable(invoiceKey(request.invoiceNumber)),
    request.id,
  ]);
  if (!found) throw fieldProblem(404, 'not_found', 'beneficiaryId', 'The household has no such member');

  const member = found.active ? found : null;
  assertValid(validateRefundRequest(request, { today, member, careType: found.careTypeActive }));
  if (found.duplicate) throw duplicateInvoice();
  return payoutIban(found.iban, found.holderIban);
}
