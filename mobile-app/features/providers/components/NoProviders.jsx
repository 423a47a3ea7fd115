// Offers the next radius, and at the widest, the same search without its filters.
import { nextRadiusKm } from '@beneficiary/rules';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../shared/components/EmptyState';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';

export function NoProviders({ search: { radiusKm, specialty, q }, onChange }) {
  const { t } = useTranslation();
  const wider = nextRadiusKm(radiusKm);
  const filtered = Boolean(specialty || q);
  const title = t(filtered ? 'providers.noneMatching' : 'providers.none', { km: radiusKm });
  useAnnouncement(title);

  const widen = { label: t('providers.widen', { km: wider }), onPress: () => onChange({ radiusKm: wider }) };
  const clear = { label: t('providers.clear'), onPress: () => onChange({ specialty: '', typed: '' }) };
  const action = wider ? widen : filtered && clear;
  return (
    <EmptyState
      icon={MapPinOff}
      title={title}
      text={!action && t('providers.tryElsewhere')}
      action={action}
    />
  );
}
