// A titled part of a screen, with room for one small action beside the title.
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { Text } from './Text';

export function Section({ title, action, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <Text variant="subheading" level={2} style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, marginTop: space.sm },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  title: { flexShrink: 1 },
});
