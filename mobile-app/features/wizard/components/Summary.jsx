// Everything that will be sent, a row for each step, with the way back to it.
import { singleSpaced, tidyTaxId } from '@beneficiary/rules';
import Paperclip from 'lucide-react-native/icons/paperclip';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ListRow, RowGroup } from '../../../shared/components/ListRow';
import { useFormat } from '../../../shared/hooks/useFormat';
import { markDraft } from '../../drafts';

export function Summary({ step: { id, draft, request, member, careTypeOf, locked } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const invoice = { number: singleSpaced(draft.invoiceNumber), taxId: tidyTaxId(draft.providerTaxId) };
  const care = request.lineItems.map((line) => {
    const name = careTypeOf(line)?.name ?? line.careTypeCode;
    return line.quantity > 1 ? `${line.quantity} × ${name}` : name;
  });
  const amounts = request.lineItems.map(({ claimedCents }) => format.money(claimedCents ?? 0));
  const careFacts = [
    amounts.length > 1 && amounts.join(' + '),
    draft.careDate && format.date(draft.careDate),
  ];
  const rows = {
    member: [UserRound, member?.fullName, member && t(`common.roles.${member.role}`)],
    care: [Stethoscope, care.join('\n'), careFacts.filter(Boolean).join('\n')],
    invoice: [
      ReceiptText,
      t('wizard.review.paid', { amount: format.money(request.amountClaimedCents ?? 0) }),
      t('wizard.review.invoice', invoice),
    ],
    documents: [
      Paperclip,
      t('wizard.review.files', { count: draft.files.length }),
      draft.files.map(({ name }) => name).join('\n'),
    ],
  };
  const editLink = (step) => (
    <Button
      variant="plain"
      label={t('wizard.review.edit')}
      aria-label={t(`wizard.${step}.edit`)}
      onPress={() => markDraft(id, { step })}
    />
  );
  return (
    <RowGroup>
      {Object.entries(rows).map(([step, [icon, title, subtitle]]) => (
        <ListRow key={step} {...{ icon, title, subtitle }} trailing={!locked && editLink(step)} />
      ))}
    </RowGroup>
  );
}
