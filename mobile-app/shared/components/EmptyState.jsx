// An icon in a tinted circle, a title, a line of help and at most one action.
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { Button } from './Button';
import { IconCircle } from './Icon';
import { Text } from './Text';

/** `action` holds a Button's props. */
export function EmptyState({ icon, tone, title, text, action }) {
  return (
    <View style={styles.empty}>
      <IconCircle glyph={icon} tone={tone} size={80} />
      <Text variant="subheading" centered style={styles.title}>
        {title}
      </Text>
      {Boolean(text) && (
        <Text tone="secondary" centered style={styles.text}>
          {text}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.sm, paddingVertical: space.xl },
  title: { marginTop: space.sm, maxWidth: '100%' },
  text: { maxWidth: '100%' },
  action: { marginTop: space.md, maxWidth: '100%', paddingHorizontal: space.lg },
});
