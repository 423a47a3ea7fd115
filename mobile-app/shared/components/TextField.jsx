// A labelled text input. `error` is the message to show; other props go to the TextInput.
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';
import { FieldFrame, useInputBox } from './FieldFrame';
import { Icon } from './Icon';
import { Input } from './Input';
import { Text } from './Text';

export function TextField({ label, hint, error, icon, unit, onFocus, onBlur, ...props }) {
  const [focused, setFocused] = useState(false);
  const box = useInputBox({ error, active: focused });

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={box}>
        {icon && <Icon glyph={icon} size={20} />}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          onFocus={() => {
            setFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          {...props}
        />
        {unit && (
          <Text tone="secondary" aria-hidden>
            {unit}
          </Text>
        )}
      </View>
    </FieldFrame>
  );
}

/** Holds an amount as typed; the rules turn it into cents. */
export function AmountField(props) {
  return <TextField inputMode="decimal" unit="€" maxLength={20} {...props} />;
}

export function SearchField(props) {
  return <TextField icon={Search} enterKeyHint="search" autoCapitalize="none" maxLength={100} {...props} />;
}
