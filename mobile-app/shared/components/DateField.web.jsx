// The browser's own date input, in the box that every field has.
import { isDate } from '@beneficiary/rules';
import { useState } from 'react';
import { View } from 'react-native';
import { type } from '../constants/theme';
import { useFormat } from '../hooks/useFormat';
import { useTheme } from '../hooks/useTheme';
import { FieldFrame, useInputBox } from './FieldFrame';

const BARE_INPUT = { flex: 1, minWidth: 0, minHeight: 50, border: 0, outline: 0, background: 'none' };

export function DateField({ label, hint, error, value, min, max, onChange }) {
  const { colors, dark } = useTheme();
  const format = useFormat();
  const [focused, setFocused] = useState(false);
  // The input orders day and month as the browser does, which may not be as its user expects.
  const inWords = isDate(value) && format.date(value);
  const box = useInputBox({ error, active: focused });
  const text = { color: colors.text, fontFamily: 'system-ui, sans-serif', fontSize: type.body.fontSize };
  return (
    <FieldFrame label={label} hint={[inWords, hint].filter(Boolean).join('. ')} error={error}>
      <View style={box}>
        <input
          type="date"
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value ?? ''}
          min={min}
          max={max}
          style={{ ...BARE_INPUT, ...text, colorScheme: dark ? 'dark' : 'light' }}
          onChange={(event) => onChange(event.target.value || null)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
      </View>
    </FieldFrame>
  );
}
