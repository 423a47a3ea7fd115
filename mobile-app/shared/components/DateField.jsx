// A date, picked in the phone's own calendar. `value`, `min` and `max` are `YYYY-MM-DD`.
import { makeDate } from '@beneficiary/rules';
import DateTimePicker from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { atLocalNoon, useFormat } from '../hooks/useFormat';
import { useTheme } from '../hooks/useTheme';
import { useToday } from '../hooks/useToday';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';

export function DateField({ label, hint, error, value, min, max, onChange }) {
  const { t, i18n } = useTranslation();
  const { colors, dark } = useTheme();
  const format = useFormat();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const start = value || (min > today ? min : today);

  function toggle() {
    Keyboard.dismiss();
    // The iOS calendar opens with a day marked, and reports no tap on that day.
    if (!open && !value && Platform.OS === 'ios') onChange(start);
    setOpen(!open);
  }

  function pick(_event, picked) {
    // Android's dialog has closed. On iOS the calendar stays, since turning its month wheel also picks.
    if (Platform.OS === 'android') setOpen(false);
    // The day that the user saw, wherever the phone is: no conversion to UTC.
    onChange(makeDate(picked.getFullYear(), picked.getMonth() + 1, picked.getDate()));
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <PickerButton
        label={label}
        shown={value ? format.date(value) : undefined}
        placeholder={t('common.chooseDate')}
        error={error}
        icon={Calendar}
        open={open}
        onPress={toggle}
      />
      {open && (
        <DateTimePicker
          testID="calendar"
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          locale={i18n.language}
          themeVariant={dark ? 'dark' : 'light'}
          accentColor={colors.primary}
          value={atLocalNoon(start)}
          minimumDate={min ? atLocalNoon(min) : undefined}
          maximumDate={max ? atLocalNoon(max) : undefined}
          onValueChange={pick}
          onDismiss={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
