import { formatPhone } from '@beneficiary/rules';
import Building from 'lucide-react-native/icons/building';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { DrawerButton } from '../../../shared/components/DrawerButton';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ListRow, RowGroup } from '../../../shared/components/ListRow';
import { QueryView, Staleness } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { phoneLink, useOpenLink } from '../../../shared/hooks/useOpenLink';
import { useContacts } from '../hooks/useContent';

// Encoded, so that an address cannot add a recipient or a body of its own.
const mailLink = (address) => `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;

const KINDS = {
  phone: { icon: Phone, linkTo: phoneLink, word: formatPhone },
  email: { icon: Mail, linkTo: mailLink },
  counter: { icon: Building },
};

function ChannelsOfKind({ kind, channels }) {
  const { t } = useTranslation();
  const { open, failure } = useOpenLink();
  const { icon, linkTo, word = String } = KINDS[kind];
  if (channels.length === 0) return null;
  return (
    <Section title={t(`content.kinds.${kind}`)}>
      <RowGroup>
        {channels.map(({ id, label, value, hours }) => (
          <ListRow key={id} icon={icon} title={label} {...(linkTo && { onPress: () => open(linkTo(value)) })}>
            <Text tone={linkTo ? 'primary' : 'text'}>{word(value)}</Text>
            {Boolean(hours) && (
              <Text variant="small" tone="secondary">
                {hours}
              </Text>
            )}
          </ListRow>
        ))}
      </RowGroup>
      {failure}
    </Section>
  );
}

export function ContactsScreen() {
  const { t } = useTranslation();
  const contacts = useContacts();
  return (
    <Screen back toolbar={<DrawerButton />} title={t('screens.Contacts')} onRefresh={contacts.refetch}>
      <Staleness query={contacts} />
      <QueryView query={contacts}>
        {(all) =>
          all.length === 0 ? (
            <EmptyState icon={Phone} title={t('content.noContacts')} text={t('content.comeBack')} />
          ) : (
            Object.keys(KINDS).map((kind) => (
              <ChannelsOfKind key={kind} kind={kind} channels={all.filter((one) => one.kind === kind)} />
            ))
          )
        }
      </QueryView>
    </Screen>
  );
}
