import { createDrawerNavigator } from '@react-navigation/drawer';
import { CommonActions, DrawerActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { BenefitsDrawer } from '../features/benefits';
import { withCrashBoundary } from '../shared/components/CrashBoundary';
import { radius } from '../shared/constants/theme';
import { useTheme } from '../shared/hooks/useTheme';
import { BENEFITS_SCREENS } from './screens';

const Drawer = createDrawerNavigator();

/** When Benefits is left, the drawer closes, and a screen opened by a shortcut gives the tab back to its menu. */
function DrawerContent({ navigation: drawer }) {
  const parent = useNavigation();
  useEffect(
    () =>
      parent.addListener('blur', ({ target }) => {
        const { routes, index } = parent.getState();
        const isOnAnotherTab = routes[index].key !== target;
        const own = drawer.getState();
        const hasMenuBehind = own.history.some(({ key }) => key === own.routes[0].key);
        const change =
          isOnAnotherTab && !hasMenuBehind
            ? CommonActions.reset({ routes: [{ name: own.routes[0].name }] })
            : DrawerActions.closeDrawer();
        drawer.dispatch({ ...change, target: own.key });
      }),
    [parent, drawer],
  );
  return <BenefitsDrawer navigation={drawer} />;
}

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
      drawerContent={(props) => <DrawerContent {...props} />}
    >
      {Object.entries(BENEFITS_SCREENS).map(([name, { component }]) => (
        <Drawer.Screen key={name} name={name} component={component} />
      ))}
    </Drawer.Navigator>
  );
}
