import { createDrawerNavigator } from '@react-navigation/drawer';
import { BenefitsDrawer } from '../features/benefits';
import { withCrashBoundary } from '../shared/components/CrashBoundary';
import { radius } from '../shared/constants/theme';
import { useTheme } from '../shared/hooks/useTheme';
import { BENEFITS_SCREENS } from './screens';

const Drawer = createDrawerNavigator();

export function BenefitsNavigator() {
  const { colors } = useTheme();
  const screenOptions = {
    headerShown: false,
    drawerPosition: 'right',
    drawerType: 'front',
    overlayColor: colors.scrim,
    drawerStyle: {
      backgroundColor: colors.background,
      borderTopLeftRadius: radius.lg,
      borderBottomLeftRadius: radius.lg,
    },
  };
  return (
    <Drawer.Navigator
      backBehavior="history"
      screenLayout={withCrashBoundary}
      screenOptions={screenOptions}
      drawerContent={(props) => <BenefitsDrawer {...props} />}
    >
      {Object.entries(BENEFITS_SCREENS).map(([name, { component }]) => (
        <Drawer.Screen key={name} name={name} component={component} />
      ))}
    </Drawer.Navigator>
  );
}
