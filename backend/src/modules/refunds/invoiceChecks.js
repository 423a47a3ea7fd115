import { invoiceRelation, tidyTaxId } from '@beneficiary/rules';
import { REFUND_COLUMNS, WITH_NAMES } from './rows.js';

const WITH_PROVIDER = `
  select ${REFUND_COLUMNS} from refunds r ${WITH_NAMES}
  where r.household_id = $1 and r.provider_tax_id = $2 and r.state <> 'draft'
  order by r.created_at desc, r.seq desc`;

/** What the household's earlier requests with the same provider say about this one. */
export async function checkInvoice(db, householdId, typed) {
  const request = {
    ...typed,
    id: typed.id?.toLowerCase(),
    beneficiaryId: typed.beneficiaryId?.toLowerCase(),
  };
  const earlier = await db.read(WITH_PROVIDER, [householdId, tidyTaxId(request.providerTaxId)]);
  const related = (relation) => earlier.filter((other) => invoiceRelation(request, other) === relation);
  const last = earlier.find(({ beneficiaryId }) => beneficiaryId === request.beneficiaryId) ?? earlier[0];
  return {
    lastCareTypeCode: last?.careTypeCode ?? null,
    duplicate: related('duplicate')[0] ?? null,
    similar: related('similar'),
  };
}
