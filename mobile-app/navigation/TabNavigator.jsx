import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { withCrashBoundary } from '../shared/components/CrashBoundary';
import { BenefitsNavigator } from './BenefitsNavigator';
import { FloatingTabBar } from './FloatingTabBar';
import { TAB_SCREENS } from './screens';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenLayout={withCrashBoundary}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      {Object.entries(TAB_SCREENS).map(([name, { component = BenefitsNavigator }]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
