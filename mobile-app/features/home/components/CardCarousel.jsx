// The household's cards side by side, the next one peeking in. Tapping one opens it full screen.
import { isCardExpired } from '@beneficiary/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dots } from '../../../shared/components/Dots';
import { Touchable } from '../../../shared/components/Touchable';
import { size, space } from '../../../shared/constants/theme';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useGoTo } from '../../../shared/hooks/useGoTo';
import { useToday } from '../../../shared/hooks/useToday';
import { BeneficiaryCard } from './BeneficiaryCard';

const GAP = 12;
const PEEK = 24;
const WIDEST_CARD = 400;

export function CardCarousel({ cards }) {
  const { t } = useTranslation();
  const format = useFormat();
  const goTo = useGoTo();
  const today = useToday();
  const [shown, setShown] = useState(0);
  const room = Math.min(useWindowDimensions().width, size.contentWidth) - 2 * space.md;
  const width = Math.min(room - (cards.length > 1 ? PEEK : 0), WIDEST_CARD);

  const describe = (card) =>
    t(isCardExpired(card.cardValidUntil, today) ? 'cards.spokenExpired' : 'cards.spoken', {
      name: card.fullName,
      number: card.beneficiaryNumber,
      date: format.date(card.cardValidUntil),
    });

  return (
    <View style={styles.carousel}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={width + GAP}
        decelerationRate="fast"
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / (width + GAP)))}
        contentContainerStyle={styles.cards}
      >
        {cards.map((card) => (
          <Touchable
            key={card.id}
            aria-label={describe(card)}
            style={{ width }}
            onPress={() => goTo('Card', { beneficiaryId: card.id })}
          >
            <BeneficiaryCard card={card} />
          </Touchable>
        ))}
      </ScrollView>
      {cards.length > 1 && <Dots count={cards.length} current={shown} />}
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: { gap: 12, marginHorizontal: -space.md },
  cards: { gap: GAP, paddingHorizontal: space.md },
});
