import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { DemoLabel } from '../../../shared/components/DemoLabel';
import { Notice } from '../../../shared/components/Notice';
import { QueryPlaceholder } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { useCanSend } from '../../../shared/hooks/useSession';
import { useHousehold, useSavedCards } from '../../household';
import { ChangeOutcomes } from '../../profile';
import { LatestMovements, NeedsAttention } from '../../refunds';
import { CardCarousel } from '../components/CardCarousel';
import { Shortcuts } from '../components/Shortcuts';
import { useSavedForOffline } from '../hooks/useSavedForOffline';

const CARD_SKELETON = { count: 1, height: 200 };

function Cards() {
  const { t } = useTranslation();
  const household = useHousehold();
  const { cards, tooOld } = useSavedCards();
  const canRefresh = useCanSend();
  if (cards.length > 0) return <CardCarousel cards={cards} />;
  if (tooOld && !canRefresh) return <Notice tone="warning" text={t('cards.tooOld')} />;
  return <QueryPlaceholder query={household} skeleton={CARD_SKELETON} />;
}

export function HomeScreen() {
  const { t } = useTranslation();
  const client = useQueryClient();
  useSavedForOffline();
  const members = useHousehold().data?.members;
  const holder = useSavedCards().cards.find(({ role }) => role === 'holder');
  const title = holder ? t('home.greeting', { name: holder.fullName.split(' ')[0] }) : t('screens.Home');

  return (
    <Screen title={title} onRefresh={() => client.refetchQueries({ type: 'active' })}>
      <Cards />
      <ChangeOutcomes members={members} />
      <NeedsAttention />
      <Shortcuts />
      <LatestMovements />
      <DemoLabel style={{ alignSelf: 'center' }} />
    </Screen>
  );
}
