// The search of Limits. Its question stands in the box, not above it, to leave the room to the table.
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../shared/components/Button';
import { useInputBox } from '../../../shared/components/FieldFrame';
import { Icon } from '../../../shared/components/Icon';
import { Input } from '../../../shared/components/Input';
import { radius, size } from '../../../shared/constants/theme';

export function CoverSearchField({ value, onChange }) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[useInputBox({ active: focused }), styles.box]}>
      <Icon glyph={Search} size={20} />
      <Input
        aria-label={t('limits.search.label')}
        accessibilityHint={t('limits.search.hint')}
        placeholder={t('limits.search.label')}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={100}
        style={styles.input}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
      {value !== '' && <IconButton icon={X} label={t('limits.search.clear')} onPress={() => onChange('')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, flexBasis: 180, minHeight: size.target, paddingRight: 0, borderRadius: radius.lg },
  input: { minHeight: size.target },
});
