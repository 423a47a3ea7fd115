// The search of Limits. Its question stands in the box, not above it, to leave the room to the table.
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from '../../../shared/components/Button';
import { useInputBox } from '../../../shared/components/FieldFrame';
import { Icon } from '../../../shared/components/Icon';
import { radius, size, type } from '../../../shared/constants/theme';
import { useTheme } from '../../../shared/hooks/useTheme';
import { noteActivity } from '../../../shared/services/session/lifecycle';

export function CoverSearchField({ value, onChange }) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[useInputBox({ active: focused }), styles.box]}>
      <Icon glyph={Search} size={20} />
      <TextInput
        aria-label={t('limits.search.label')}
        accessibilityHint={t('limits.search.hint')}
        placeholder={t('limits.search.label')}
        placeholderTextColor={colors.secondary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxLength={100}
        style={[styles.input, { color: colors.text }]}
        value={value}
        onChangeText={(text) => {
          noteActivity();
          onChange(text);
        }}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
      {value !== '' && <IconButton icon={X} label={t('limits.search.clear')} onPress={() => onChange('')} />}
    </View>
  );
}

const { fontSize } = type.body;
const styles = StyleSheet.create({
  box: { flexGrow: 1, flexBasis: 180, minHeight: size.target, paddingRight: 0, borderRadius: radius.lg },
  input: { flex: 1, minWidth: 0, minHeight: size.target, fontSize, outlineWidth: 0, outlineStyle: 'solid' },
});
