// Offers the scheme's phone numbers and e-mail addresses, with the request's reference to quote.
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { QueryPlaceholder } from '../../../shared/components/QueryView';
import { Text } from '../../../shared/components/Text';
import { Channels, useContacts } from '../../content';

export function ContactScheme({ reference }) {
  const { t } = useTranslation();
  const contacts = useContacts();
  const [open, setOpen] = useState(false);
  const channels = contacts.data?.filter(({ kind }) => kind !== 'counter');
  if (channels?.length === 0) return null;
  return (
    <>
      <Button
        variant="secondary"
        icon={open ? ChevronUp : MessageCircle}
        label={t('refunds.contact.open')}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && !channels && <QueryPlaceholder query={contacts} skeleton={{ count: 1 }} />}
      {open && channels && (
        <>
          <Text>{t('refunds.contact.quote', { reference })}</Text>
          <Channels channels={channels} subject={t('refunds.contact.subject', { reference })} />
        </>
      )}
    </>
  );
}
