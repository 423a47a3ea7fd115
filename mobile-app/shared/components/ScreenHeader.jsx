// A screen's title and subtitle. They scroll with the content, which leaves room for it when text is large.
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { useLargeText } from '../hooks/useLargeText';
import { Text } from './Text';

export function ScreenHeader({ title, subtitle, titleRef }) {
  if (!title) return null;
  return (
    <View style={styles.header}>
      <Text ref={titleRef} variant="title" level={1}>
        {title}
      </Text>
      {Boolean(subtitle) && <Text tone="secondary">{subtitle}</Text>}
    </View>
  );
}

/** The same, small enough to stay beside Back, for figures that mean nothing without it. */
export function PinnedHeader({ title, subtitle }) {
  const isLarge = useLargeText();
  return (
    <View style={styles.pinned}>
      <Text variant={isLarge ? 'label' : 'subheading'} level={1}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant={isLarge ? 'caption' : 'small'} tone="secondary">
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: space.xs }, pinned: { flex: 1, paddingRight: space.xs } });
