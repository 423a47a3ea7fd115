// A request's state. A draft may also be `sending`, or `unconfirmed` when its sending got no reply.
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../shared/components/Badge';
import { STATE_LOOKS } from './stateLooks';

export function StateBadge({ state, style }) {
  const { t } = useTranslation();
  return <Badge label={t(`refunds.states.${state}`)} style={style} {...STATE_LOOKS[state]} />;
}
