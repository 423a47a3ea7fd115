// Blocks in the shape of what is loading.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space } from '../constants/theme';
import { themedStyles } from '../hooks/useTheme';

export function Skeleton({ count = 3, height = 76 }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.stack}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.block, { height, opacity: 1 - index / (count + 1) }]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ tints }) => ({
  stack: { gap: space.md },
  block: { borderRadius: radius.lg, backgroundColor: tints.secondary },
}));
