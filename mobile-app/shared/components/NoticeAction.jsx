import { StyleSheet } from 'react-native';
import { Button } from './Button';

/** A link at the foot of a Notice, in line with its text. */
export const NoticeAction = (props) => <Button variant="plain" style={styles.action} {...props} />;

const styles = StyleSheet.create({
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    maxWidth: '100%',
    marginBottom: -8,
    paddingHorizontal: 0,
  },
});
