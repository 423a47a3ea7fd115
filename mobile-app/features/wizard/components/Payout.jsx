// Where the refund will be paid, or why it cannot be yet.
import { formatIban, payeeOf } from '@beneficiary/rules';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { NoticeAction } from '../../../shared/components/NoticeAction';
import { Text } from '../../../shared/components/Text';
import { useGoTo } from '../../../shared/hooks/useGoTo';

/** `pending` says that an IBAN which would take this one's place awaits validation. */
export function payoutOf({ household, member }) {
  const holder = household.members.find(({ id }) => id === household.holderId);
  const [own, holders] = [member, holder].map((person) => person && { ...person, iban: person.contact.iban });
  const owner = payeeOf(own, holders) ?? holders;
  return {
    iban: owner.iban,
    owner,
    pending: [member, owner].some((person) => person?.contact.pending?.iban),
  };
}

export function NoIbanNote({ payout: { owner, pending } }) {
  const { t } = useTranslation();
  const goTo = useGoTo();
  return (
    <Notice announced tone="warning" text={t(pending ? 'wizard.payout.onlyPending' : 'errors.no_iban')}>
      <NoticeAction
        label={t('wizard.payout.openProfile')}
        onPress={() => goTo('EditContact', { beneficiaryId: owner.id })}
      />
    </Notice>
  );
}

export function PayoutCard({ payout: { iban, owner, pending } }) {
  const { t } = useTranslation();
  return (
    <Card flush>
      <ListRow
        accessible
        icon={Landmark}
        title={t('wizard.payout.title', { name: owner.fullName })}
        subtitle={formatIban(iban)}
      >
        {pending && (
          <Text variant="small" tone="warning">
            {t('wizard.payout.pending')}
          </Text>
        )}
      </ListRow>
    </Card>
  );
}
