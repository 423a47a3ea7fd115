// A number of acts, stepped or typed. `value` is the text as typed; the rules' `parseQuantity` reads it.
import { MAX_QUANTITY, parseQuantity } from '@beneficiary/rules';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../shared/components/Button';
import { FieldFrame, useInputBox } from '../../../shared/components/FieldFrame';
import { Input } from '../../../shared/components/Input';
import { size, type } from '../../../shared/constants/theme';
import { announce } from '../../../shared/services/device/announce';

export function QuantityField({ label, hint, error, value, onChange, onBlur }) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const box = useInputBox({ error, active: focused });
  const name = label ?? t('tariff.quantity.label');
  const { quantity = 0 } = parseQuantity(value);

  function stepper(icon, action, next) {
    const disabled = next < 1 || next > MAX_QUANTITY;
    function step() {
      onChange(String(next));
      announce(t('limits.acts', { count: next }));
    }
    const tone = disabled ? 'inputBorder' : 'primary';
    return (
      <IconButton icon={icon} tone={tone} label={`${action}: ${name}`} disabled={disabled} onPress={step} />
    );
  }

  return (
    <FieldFrame label={name} hint={hint} error={error}>
      <View style={[box, styles.box]}>
        {stepper(Minus, t('tariff.quantity.fewer'), quantity - 1)}
        <Input
          aria-label={name}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          inputMode="numeric"
          maxLength={String(MAX_QUANTITY).length}
          selectTextOnFocus
          style={styles.input}
          textStyle={styles.number}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
        />
        {stepper(Plus, t('tariff.quantity.more'), quantity + 1)}
      </View>
    </FieldFrame>
  );
}

const { fontSize, fontWeight } = type.strong;
const styles = StyleSheet.create({
  box: { alignSelf: 'flex-start', gap: 0, paddingHorizontal: 2 },
  input: { width: fontSize * 4, minHeight: size.target },
  number: { fontSize, fontWeight, textAlign: 'center' },
});
