import ChartPie from 'lucide-react-native/icons/chart-pie';
import Gauge from 'lucide-react-native/icons/gauge';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { space } from '../../../shared/constants/theme';
import { useGoTo } from '../../../shared/hooks/useGoTo';

export function Shortcuts() {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const to = (screen) => ({ label: t(`screens.${screen}`), onPress: () => goTo(screen) });
  return (
    <View style={styles.shortcuts}>
      <Button icon={Plus} style={styles.main} {...to('RefundWizard')} />
      <Button variant="secondary" icon={Gauge} style={styles.other} {...to('Limits')} />
      <Button variant="secondary" icon={ChartPie} style={styles.other} {...to('GlobalPosition')} />
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  main: { width: '100%' },
  other: { flexGrow: 1, maxWidth: '100%' },
});
