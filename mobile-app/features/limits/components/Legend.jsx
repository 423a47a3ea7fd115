// What the two stretches of each bar mean.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { Swatch } from './Swatch';

export function Legend() {
  const { t } = useTranslation();
  return (
    <View style={styles.legend}>
      {['used', 'pending'].map((stretch) => (
        <View key={stretch} style={styles.entry}>
          <View style={styles.swatch}>
            <Swatch stretch={stretch} />
          </View>
          <Text variant="small" tone="secondary" style={styles.words}>
            <Text variant="label">{t(`limits.${stretch}`)}: </Text>
            {t(`limits.legend.${stretch}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: space.sm, paddingHorizontal: space.sm },
  entry: { flexDirection: 'row', gap: space.sm },
  swatch: { paddingTop: 5 },
  words: { flex: 1 },
});
