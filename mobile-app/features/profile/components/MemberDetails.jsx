// One member's data in force, and below it any change that awaits the scheme's decision.
import { CONTACT_FIELDS, formatIban, formatPhone } from '@beneficiary/rules';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Detail } from '../../../shared/components/Detail';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { space } from '../../../shared/constants/theme';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useGoTo } from '../../../shared/hooks/useGoTo';
import { useCanSend } from '../../../shared/hooks/useSession';

const joined = (parts, separator) => parts.filter(Boolean).join(separator);

/** Gives a function that words each of a contact's values to be read. */
function useReadable() {
  const { t } = useTranslation();
  const wording = {
    mobile: formatPhone,
    iban: formatIban,
    idDocType: (type) => t(`profile.documentTypes.${type}`),
    idDocExpiry: useFormat().date,
  };
  return (contact) =>
    Object.fromEntries(
      CONTACT_FIELDS.map((field) => [field, contact[field] && (wording[field] ?? String)(contact[field])]),
    );
}

function AcceptedDetails({ contact }) {
  const { t } = useTranslation();
  const read = useReadable()(contact);
  const expiry = read.idDocExpiry && t('profile.validUntil', { date: read.idDocExpiry });
  const details = {
    email: read.email,
    mobile: read.mobile,
    addressLine: joined([read.addressLine, joined([read.postcode, read.town], ' ')], '\n'),
    iban: read.iban,
    idDocType: joined([joined([read.idDocType, read.idDocNumber], ' '), expiry], '\n'),
  };
  return Object.entries(details).map(([field, value]) => (
    <Detail
      key={field}
      label={t(`profile.fields.${field}`)}
      value={value || t('profile.notGiven')}
      tone={value ? 'text' : 'secondary'}
    />
  ));
}

function PendingChange({ pending }) {
  const { t } = useTranslation();
  const read = useReadable()(pending);
  return (
    <Notice
      announced
      tone="warning"
      icon={Clock}
      title={t('profile.pending')}
      text={t('profile.pendingText')}
    >
      {CONTACT_FIELDS.filter((field) => field in pending).map((field) => (
        <Detail
          key={field}
          label={t(`profile.fields.${field}`)}
          value={read[field] ?? t('profile.removed')}
        />
      ))}
    </Notice>
  );
}

export function MemberDetails({ member: { id, fullName, role, beneficiaryNumber, contact } }) {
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
        {contact.pending && <PendingChange pending={contact.pending} />}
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

const styles = StyleSheet.create({ details: { gap: 12, padding: space.md, paddingTop: 0 } });
