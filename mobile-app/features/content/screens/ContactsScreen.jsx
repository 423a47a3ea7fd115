import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { DrawerButton } from '../../../shared/components/DrawerButton';
import { EmptyState } from '../../../shared/components/EmptyState';
import { QueryView, Staleness } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { Channels } from '../components/Channels';
import { useContacts } from '../hooks/useContent';

const KINDS = ['phone', 'email', 'counter'];

function ChannelsOfKind({ kind, channels }) {
  const { t } = useTranslation();
  if (channels.length === 0) return null;
  return (
    <Section title={t(`content.kinds.${kind}`)}>
      <Channels channels={channels} />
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
            KINDS.map((kind) => (
              <ChannelsOfKind key={kind} kind={kind} channels={all.filter((one) => one.kind === kind)} />
            ))
          )
        }
      </QueryView>
    </Screen>
  );
}
