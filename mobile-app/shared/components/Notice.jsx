// A message in a tinted box. An error, or one marked `announced`, is also spoken when it appears.
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLargeText } from '../hooks/useLargeText';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = { info: Info, success: CircleCheck, warning: TriangleAlert, error: CircleAlert };

export function Notice({ tone = 'info', icon, title, text, announced = tone === 'error', children }) {
  const { tints } = useTheme();
  const stacked = useLargeText();
  useAnnouncement(announced && [title, text].filter(Boolean).join('. '));
  return (
    <View style={[styles.notice, !stacked && styles.row, { backgroundColor: tints[tone] }]}>
      <Icon glyph={icon ?? ICONS[tone] ?? Info} tone={tone} size={20} />
      <View style={[styles.words, !stacked && styles.rest]}>
        {Boolean(title) && (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        )}
        {Boolean(text) && <Text variant="small">{text}</Text>}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 10, padding: 12, borderRadius: radius.md },
  row: { flexDirection: 'row' },
  words: { gap: space.xs },
  rest: { flex: 1 },
});
