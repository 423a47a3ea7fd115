// The iPhone's calendar, in the page. It stays after a pick, since turning its month wheel also picks.
import DateTimePicker from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../hooks/useTheme';

/** `dates` holds the library's `value`, `minimumDate` and `maximumDate`. */
export function DatePicker({ dates, onPick }) {
  const { i18n } = useTranslation();
  const { colors, dark } = useTheme();
  return (
    <DateTimePicker
      testID="calendar"
      mode="date"
      display="inline"
      locale={i18n.language}
      themeVariant={dark ? 'dark' : 'light'}
      accentColor={colors.primary}
      {...dates}
      onValueChange={(_event, date) => onPick(date)}
    />
  );
}
