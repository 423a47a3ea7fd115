// Android's date dialog, which shows while this is mounted. It is opened once: the library's component opens it again
// whenever a prop changes, and that puts the marked day back.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef } from 'react';

export function DatePicker(props) {
  const latest = useRef(props);
  latest.current = props;
  useEffect(() => {
    const close = () => latest.current.onClose();
    DateTimePickerAndroid.open({
      mode: 'date',
      ...latest.current.dates,
      onValueChange(_event, date) {
        close();
        latest.current.onPick(date);
      },
      onDismiss: close,
      onError: close,
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}
