// A rejected request and the one that was sent in its place each lead to the other.
import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../../shared/components/ListRow';
import { useKnownRefunds } from '../hooks/useRefunds';

export function LinkedRequests({ refund }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const known = useKnownRefunds();
  const links = ['replacedById', 'replacesId'].filter((link) => refund[link]);
  if (links.length === 0) return null;
  return (
    <RowGroup>
      {links.map((link) => {
        const id = refund[link];
        const other = known[id];
        const title = t(`refunds.linked.${link}`);
        const facts = other ? [other.reference, t(`refunds.states.${other.state}`)].filter(Boolean) : [];
        return (
          <ListRow
            key={link}
            icon={RotateCcw}
            title={title}
            subtitle={facts.join(' · ')}
            aria-label={[title, ...facts].join(', ')}
            onPress={() => navigation.push('RefundDetail', { id })}
          />
        );
      })}
    </RowGroup>
  );
}
