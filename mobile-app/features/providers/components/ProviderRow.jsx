import { formatPhone } from '@beneficiary/rules';
import { memo } from 'react';
import { Badge } from '../../../shared/components/Badge';
import { Card } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { Text } from '../../../shared/components/Text';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useGoTo } from '../../../shared/hooks/useGoTo';

export const ProviderRow = memo(function ProviderRow({
  provider: { id, name, specialty, phone, distanceKm },
}) {
  const format = useFormat();
  const goTo = useGoTo();
  return (
    <Card flush>
      <ListRow
        title={name}
        subtitle={specialty}
        trailing={<Badge tone="primary" label={format.distance(distanceKm)} />}
        onPress={() => goTo('ProviderDetail', { id })}
      >
        {Boolean(phone) && (
          <Text variant="small" tone="secondary">
            {formatPhone(phone)}
          </Text>
        )}
      </ListRow>
    </Card>
  );
});
