import { checkAgainstEarlier, tidyTaxId } from '@beneficiary/rules';
import { REFUND_COLUMNS, completeRows } from './rows.js';

const WITH_PROVIDER = `
  select ${REFUND_COLUMNS} from refunds r
  where r.household_id = $1 and r.provider_tax_id = $2 and r.state <> 'draft'
  order by r.created_at desc, r.seq desc`;

/** What the household's earlier requests with the same provider say about this one. */
export async function checkInvoice(db, householdId, request, language) {
  const rows = await db.read(WITH_PROVIDER, [householdId, tidyTaxId(request.providerTaxId)]);
  return checkAgainstEarlier(request, await completeRows(db, rows, language));
}
