// A date, picked in the phone's own calendar. `value`, `min` and `max` are `YYYY-MM-DD`.
import { makeDate } from '@beneficiary/rules';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { atLocalNoon, useFormat } from '../hooks/useFormat';
import { useToday } from '../hooks/useToday';
import { DatePicker } from './DatePicker';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';

export function DateField({ label, hint, error, value, min, max, onChange }) {
  const { t } = useTranslation();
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

  // The day that the user saw, wherever the phone is: no conversion to UTC.
  const pick = (date) => onChange(makeDate(date.getFullYear(), date.getMonth() + 1, date.getDate()));
  const dates = {
    value: atLocalNoon(start),
    minimumDate: min ? atLocalNoon(min) : undefined,
    maximumDate: max ? atLocalNoon(max) : undefined,
  };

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
      {open && <DatePicker dates={dates} onPick={pick} onClose={() => setOpen(false)} />}
    </FieldFrame>
  );
}
