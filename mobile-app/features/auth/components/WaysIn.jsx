// Signing in, and what the phone saved. Offline the latter comes first, since only it can be opened.
import { StyleSheet, View } from 'react-native';
import { space } from '../../../shared/constants/theme';
import { useOnline } from '../../../shared/hooks/useSession';
import { SavedDataButtons } from './SavedDataButtons';
import { SignInButton } from './SignInButton';

export function WaysIn({ children, ...signIn }) {
  const online = useOnline();
  return (
    <View style={styles.ways}>
      {!online && <SavedDataButtons />}
      <SignInButton {...signIn} />
      {online && <SavedDataButtons />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ ways: { gap: space.sm } });
