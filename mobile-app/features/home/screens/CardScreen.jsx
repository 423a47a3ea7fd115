// A card, full screen, to show at a clinic. It reads only what the phone saved, so it needs no signal or session.
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { useFormat } from '../../../shared/hooks/useFormat';
import { MemberChips, useSavedCards } from '../../household';
import { BeneficiaryCard } from '../components/BeneficiaryCard';
import { useFullBrightness } from '../hooks/useFullBrightness';
import { useShownCard } from '../hooks/useShownCard';

const LARGEST_CODE = 320;
const SIDE_MARGINS = 72;
/** The offline banner, the bar with Back, and the card's own edge. */
const ABOVE_CODE = 160;

function useCodeSize() {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return Math.min(width - SIDE_MARGINS, height - top - bottom - ABOVE_CODE, LARGEST_CODE);
}

export function CardScreen({ route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const codeSize = useCodeSize();
  const scrollRef = useRef(null);
  const { cards, cardCachedAt } = useSavedCards();
  const [card, choose] = useShownCard(cards, route.params?.beneficiaryId);
  useFullBrightness();

  function show(id) {
    choose(id);
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }
  return (
    <Screen back pinned={{ title: t('screens.Card') }} scrollRef={scrollRef}>
      {card ? (
        <>
          <BeneficiaryCard card={card} codeSize={codeSize} />
          {cards.length > 1 && <MemberChips members={cards} value={card.id} onChange={show} />}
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
