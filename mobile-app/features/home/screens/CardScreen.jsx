// A card, full screen, to show at a clinic. It reads only what the phone saved, so it needs no signal or session.
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { useFormat } from '../../../shared/hooks/useFormat';
import { MemberChips, useSavedCards } from '../../household';
import { BeneficiaryCard } from '../components/BeneficiaryCard';
import { useFullBrightness } from '../hooks/useFullBrightness';

const LARGEST_CODE = 320;
const MARGINS = 72;

export function CardScreen({ route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { width } = useWindowDimensions();
  const { cards, cardCachedAt } = useSavedCards();
  const [chosenId, choose] = useState(route.params?.beneficiaryId);
  const card = cards.find(({ id }) => id === chosenId) ?? cards[0];
  useFullBrightness();

  return (
    <Screen back title={t('screens.Card')}>
      {card ? (
        <>
          {cards.length > 1 && <MemberChips members={cards} value={card.id} onChange={choose} />}
          <BeneficiaryCard card={card} codeSize={Math.min(width - MARGINS, LARGEST_CODE)} />
          <Text variant="small" tone="secondary" centered>
            {t('common.lastUpdated', { when: format.dayAndTime(cardCachedAt) })}
          </Text>
        </>
      ) : (
        <EmptyState icon={CloudOff} title={t('common.notSaved')} text={t('cards.tooOld')} />
      )}
    </Screen>
  );
}
