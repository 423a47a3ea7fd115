// One column of a category's table, money or acts: what is left, the bar, and the figures behind it.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { useFormat } from '../../../shared/hooks/useFormat';
import { themedStyles } from '../../../shared/hooks/useTheme';
import { STATUS_TONES } from '../services/usageSummary';
import { Swatch } from './Swatch';

// How many characters fit in a column on the smallest phone.
const FITS_AS_TITLE = 8;

/** In a `closed` category nothing more is refunded, so what the other limit has left must not stand out. */
export function Measure({ measure, closed, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { kind, status, limit, used, pending, left } = measure;
  const show = kind === 'money' ? format.money : String;
  const tone = closed && status !== 'used_up' ? 'secondary' : STATUS_TONES[status];
  const rows = [['used', used], pending > 0 && ['pending', pending], limit > 0 && ['limit', limit]];

  return (
    <View style={[styles.measure, style]}>
      <View>
        <Text variant="small" tone="secondary">
          {t(`limits.left.${kind}`)}
        </Text>
        <View style={styles.headline}>
          {limit > 0 ? (
            <Text variant={show(left).length > FITS_AS_TITLE ? 'heading' : 'title'} tone={tone}>
              {show(left)}
            </Text>
          ) : (
            <Text variant="subheading" tone={closed ? 'secondary' : 'text'}>
              {t(`limits.status.${status}`)}
            </Text>
          )}
        </View>
      </View>
      {limit > 0 ? (
        <ProgressBar done={used / limit} expected={pending / limit} tone={tone} />
      ) : (
        <View style={styles.noBar} />
      )}
      <View style={styles.rows}>
        {rows.filter(Boolean).map(([stretch, value]) => (
          <View key={stretch} style={styles.row}>
            <Swatch stretch={stretch} tone={tone} />
            <Text variant="small" tone="secondary">
              {t(`limits.${stretch}`)}
            </Text>
            <Text variant="small" style={styles.value}>
              {show(value)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  measure: { gap: space.sm },
  headline: { justifyContent: 'center', minHeight: 34 },
  noBar: { height: 2, marginVertical: 3, backgroundColor: colors.track },
  rows: { gap: 2 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  value: { marginLeft: 'auto', fontWeight: '600', fontVariant: ['tabular-nums'] },
}));
