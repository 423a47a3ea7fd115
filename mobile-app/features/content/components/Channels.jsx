// Ways to reach the scheme. A tap calls, or starts an e-mail with the `subject`, if one is given.
import { formatPhone } from '@beneficiary/rules';
import Building from 'lucide-react-native/icons/building';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { ListRow, RowGroup } from '../../../shared/components/ListRow';
import { Text } from '../../../shared/components/Text';
import { phoneLink, useOpenLink } from '../../../shared/hooks/useOpenLink';

// Encoded, so that neither an address nor a subject can add a recipient or a body of its own.
function mailLink(address, subject) {
  const link = `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
  return subject ? `${link}?subject=${encodeURIComponent(subject)}` : link;
}

const KINDS = {
  phone: { icon: Phone, linkTo: phoneLink, word: formatPhone },
  email: { icon: Mail, linkTo: mailLink },
  counter: { icon: Building },
};

export function Channels({ channels, subject }) {
  const { open, failure } = useOpenLink();
  return (
    <>
      <RowGroup>
        {channels.map(({ id, kind, label, value, hours }) => {
          const { icon, linkTo, word = String } = KINDS[kind];
          const onPress = linkTo && (() => open(linkTo(value, subject)));
          return (
            <ListRow key={id} icon={icon} title={label} {...(onPress && { onPress })}>
              <Text tone={linkTo ? 'primary' : 'text'}>{word(value)}</Text>
              {Boolean(hours) && (
                <Text variant="small" tone="secondary">
                  {hours}
                </Text>
              )}
            </ListRow>
          );
        })}
      </RowGroup>
      {failure}
    </>
  );
}
