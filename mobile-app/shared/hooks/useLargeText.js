import { useWindowDimensions } from 'react-native';
import { useTextScale } from '../services/device/textScale';

const TWO_COLUMNS_NEED = 280;

/** Whether text is so large for this screen that things side by side should stack. */
export function useLargeText() {
  const { width } = useWindowDimensions();
  return width / useTextScale() < TWO_COLUMNS_NEED;
}
