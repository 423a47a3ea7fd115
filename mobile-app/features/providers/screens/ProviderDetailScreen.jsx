import { formatPhone } from '@beneficiary/rules';
import { useQueryClient } from '@tanstack/react-query';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Detail } from '../../../shared/components/Detail';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useGoTo } from '../../../shared/hooks/useGoTo';
import { phoneLink, useOpenLink } from '../../../shared/hooks/useOpenLink';
import { findListedProvider } from '../hooks/useProviders';
import { directionsLink } from '../services/directions';

function NotListed() {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const action = { label: t('providers.searchAgain'), onPress: () => goTo('Providers') };
  return (
    <Screen back title={t('screens.Providers')}>
      <EmptyState icon={MapPinOff} title={t('providers.notListed')} action={action} />
    </Screen>
  );
}

export function ProviderDetailScreen({ route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const client = useQueryClient();
  const { open, failure } = useOpenLink();
  const id = route.params?.id;
  const provider = useMemo(() => findListedProvider(client, id), [client, id]);
  if (!provider) return <NotListed />;

  const { name, specialty, addressLine, town, phone, distanceKm } = provider;
  const address = [addressLine, town].filter(Boolean).join('\n');
  return (
    <Screen back title={name} subtitle={specialty}>
      <Card style={{ gap: 12 }}>
        {Boolean(address) && <Detail label={t('providers.address')} value={address} />}
        {Boolean(phone) && <Detail label={t('providers.phone')} value={formatPhone(phone)} />}
        <Detail
          label={t('providers.distance')}
          value={t('providers.inStraightLine', { distance: format.distance(distanceKm) })}
        />
      </Card>
      {Boolean(phone) && (
        <Button icon={Phone} label={t('providers.call')} onPress={() => open(phoneLink(phone))} />
      )}
      <Button
        variant={phone ? 'secondary' : 'primary'}
        icon={Navigation}
        label={t('providers.directions')}
        onPress={() => open(directionsLink(provider))}
      />
      {failure}
    </Screen>
  );
}
