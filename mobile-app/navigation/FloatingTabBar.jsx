// A blurred pill that floats over the content, with a smaller pill behind the active tab.
import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAttention } from '../features/refunds';
import { Icon } from '../shared/components/Icon';
import { Text } from '../shared/components/Text';
import { Touchable } from '../shared/components/Touchable';
import { radius, size, space } from '../shared/constants/theme';
import { pickStyles, themedStyles, useTheme } from '../shared/hooks/useTheme';
import { TAB_SCREENS } from './screens';

const MOST_SHOWN = 9;

export function FloatingTabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dark } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const counts = { Refunds: useAttention().count };

  function open(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (event.defaultPrevented) return;
    navigation.navigate(route.name, route.name === 'Benefits' ? { screen: 'BenefitsHub' } : route.params);
  }

  return (
    <View
      role="navigation"
      style={[styles.dock, { paddingBottom: Math.max(insets.bottom, 12) }]}
      onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}
    >
      <View style={styles.ground} />
      <View style={styles.pill}>
        <View style={styles.glass}>
          <BlurView intensity={70} tint={dark ? 'dark' : 'light'} style={StyleSheet.absoluteFill} />
          <View style={styles.tint} />
        </View>
        <View role="tablist" style={styles.tabs}>
          {state.routes.map((route, index) => {
            const active = index === state.index;
            const tone = active ? 'primary' : 'secondary';
            const [name, count] = [t(`screens.${route.name}`), counts[route.name]];
            return (
              <Touchable
                key={route.key}
                role="tab"
                aria-selected={active}
                aria-label={count ? t('refunds.attention.tab', { name, count }) : name}
                style={pickStyles(styles, 'tab', { active })}
                onPress={() => open(route)}
              >
                <View>
                  <Icon glyph={TAB_SCREENS[route.name].icon} tone={tone} />
                  {count > 0 && (
                    <View aria-hidden style={styles.count}>
                      <Text variant="tab" tone="onPrimary" numberOfLines={1}>
                        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
                      </Text>
                    </View>
                  )}
                </View>
                <Text variant="tab" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
                  {name}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, tints, liftedShadow }) => ({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: space.sm,
    pointerEvents: 'box-none',
  },
  // From the pill's middle down, so that nothing scrolls through the gap below it.
  ground: { position: 'absolute', inset: 0, top: size.tabBar / 2, backgroundColor: colors.background },
  pill: { width: '100%', maxWidth: 440, borderRadius: radius.xl, boxShadow: liftedShadow },
  glass: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    borderColor: colors.border,
    borderRadius: radius.xl,
    borderWidth: 1,
  },
  tint: { flex: 1, backgroundColor: colors.glass },
  tabs: { flexDirection: 'row', minHeight: size.tabBar, padding: 6 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.round,
  },
  count: {
    position: 'absolute',
    top: -5,
    right: -12,
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: colors.error,
  },
  active: { backgroundColor: tints.primary },
}));
