// One member's data in force, and below it the changes that are pending or were just decided.
import { isCardExpired } from '@beneficiary/rules';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../shared/components/Badge';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Detail } from '../../../shared/components/Detail';
import { ListRow } from '../../../shared/components/ListRow';
import { space } from '../../../shared/constants/theme';
import { useGoTo } from '../../../shared/hooks/useGoTo';
import { useCanSend } from '../../../shared/hooks/useSession';
import { useToday } from '../../../shared/hooks/useToday';
import { useReadable } from '../hooks/useReadable';
import { ChangeOutcomes } from './ChangeOutcomes';
import { PendingChange } from './PendingChange';

const joined = (parts, separator) => parts.filter(Boolean).join(separator);

function AcceptedDetails({ contact }) {
  const { t } = useTranslation();
  const read = useReadable()(contact);
  const today = useToday();
  const expired = Boolean(contact.idDocExpiry) && isCardExpired(contact.idDocExpiry, today);
  const expiry =
    read.idDocExpiry && t(expired ? 'profile.expiredOn' : 'profile.validUntil', { date: read.idDocExpiry });
  const details = {
    email: read.email,
    mobile: read.mobile,
    addressLine: joined([read.addressLine, joined([read.postcode, read.town], ' ')], '\n'),
    iban: read.iban,
    idDocType: joined([joined([read.idDocType, read.idDocNumber], ' '), expiry], '\n'),
  };
  return (
    <>
      {Object.entries(details).map(([field, value]) => (
        <Detail
          key={field}
          label={t(`profile.fields.${field}`)}
          value={value || t('profile.notGiven')}
          tone={value ? 'text' : 'secondary'}
        />
      ))}
      {expired && (
        <Badge tone="warning" icon={CircleAlert} label={t('profile.documentExpired')} style={styles.mark} />
      )}
    </>
  );
}

export function MemberDetails({ member }) {
  const { id, fullName, role, beneficiaryNumber, contact } = member;
  const { t } = useTranslation();
  const goTo = useGoTo();
  const canSend = useCanSend();
  return (
    <Card flush>
      <ListRow
        icon={UserRound}
        title={fullName}
        subtitle={`${t(`common.roles.${role}`)} · ${beneficiaryNumber}`}
      />
      <View style={styles.details}>
        <AcceptedDetails contact={contact} />
        {contact.pending && <PendingChange member={member} />}
        <ChangeOutcomes members={[member]} />
        <Button
          variant="secondary"
          icon={Pencil}
          label={t('screens.EditContact')}
          aria-label={`${t('screens.EditContact')}: ${fullName}`}
          disabled={!canSend}
          onPress={() => goTo('EditContact', { beneficiaryId: id })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { gap: 12, padding: space.md, paddingTop: 0 },
  mark: { alignSelf: 'flex-start', marginTop: -space.sm },
});
