// One member's card. With `codeSize`, its code is large enough to scan, and comes first so that no name can push it down.
import { isCardExpired } from '@beneficiary/rules';
import { LinearGradient } from 'expo-linear-gradient';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../shared/components/Badge';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { radius, space } from '../../../shared/constants/theme';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { pickStyles, themedStyles, useTheme } from '../../../shared/hooks/useTheme';
import { useToday } from '../../../shared/hooks/useToday';
import { CardCode } from './CardCode';

const SMALL_CODE = 84;

function CardFact({ label, value }) {
  return (
    <View>
      <Text variant="caption" tone="onCardSecondary">
        {label}
      </Text>
      <Text variant="strong" tone="onCard">
        {value}
      </Text>
    </View>
  );
}

export function BeneficiaryCard({ card, codeSize }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const format = useFormat();
  const stacked = useLargeText();
  const expired = isCardExpired(card.cardValidUntil, useToday());

  return (
    <LinearGradient
      colors={[colors.cardFrom, colors.cardTo]}
      start={[0, 0]}
      end={[1, 1]}
      style={pickStyles(styles, 'card', { filling: !codeSize })}
    >
      <View style={styles.halo} />
      {codeSize && (
        <View style={styles.largeCode}>
          <CardCode card={card} size={codeSize} />
        </View>
      )}
      <View style={styles.head}>
        <Icon glyph={HeartPulse} tone="onCard" size={20} />
        <Text variant="label" tone="onCardSecondary" style={styles.role}>
          {t(`common.roles.${card.role}`)}
        </Text>
        {expired && <Badge tone="error" icon={CircleAlert} label={t('cards.expired')} />}
      </View>
      <Text variant="heading" tone="onCard">
        {card.fullName}
      </Text>
      <View style={pickStyles(styles, 'foot', { stacked })}>
        <View style={pickStyles(styles, 'facts', { spread: codeSize })}>
          <CardFact label={t('cards.number')} value={card.beneficiaryNumber} />
          <CardFact label={t('cards.validUntil')} value={format.date(card.cardValidUntil)} />
        </View>
        {!codeSize && <CardCode card={card} size={SMALL_CODE} />}
      </View>
    </LinearGradient>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { gap: space.sm, overflow: 'hidden', padding: 20, borderRadius: radius.lg },
  filling: { flexGrow: 1 },
  halo: {
    position: 'absolute',
    top: -110,
    right: -70,
    width: 240,
    height: 240,
    borderRadius: radius.round,
    backgroundColor: colors.onCard,
    opacity: 0.07,
  },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  role: { flexGrow: 1 },
  largeCode: { alignItems: 'center', marginBottom: space.sm },
  foot: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm, marginTop: 'auto' },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  facts: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', gap: space.sm },
  spread: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
}));
