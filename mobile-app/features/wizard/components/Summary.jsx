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
import { draftRequest, markDraft } from '../../drafts';

export function Summary({ step: { id, draft, member, careType, locked } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const invoice = { number: singleSpaced(draft.invoiceNumber), taxId: tidyTaxId(draft.providerTaxId) };
  const rows = {
    member: [UserRound, member?.fullName, member && t(`common.roles.${member.role}`)],
    care: [Stethoscope, careType?.name ?? draft.careTypeCode, format.date(draft.careDate)],
    invoice: [
      ReceiptText,
      t('wizard.review.paid', { amount: format.money(draftRequest(draft).amountClaimedCents) }),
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
