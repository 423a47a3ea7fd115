// What every screen has around its content: the insets, the offline banner, Back, and a footer above the keyboard.
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../constants/theme';
import { useBottomClearance } from '../hooks/useBottomClearance';
import { themedStyles } from '../hooks/useTheme';
import { IconButton } from './Button';
import { OfflineBanner } from './OfflineBanner';
import { PinnedHeader } from './ScreenHeader';

/** The column that a screen's content stands in. */
const contentColumn = {
  width: '100%',
  maxWidth: size.contentWidth,
  alignSelf: 'center',
  paddingHorizontal: space.md,
};

/**
 * `back` is true, or the function that Back calls. Beside it stand `toolbar`, and `pinned`: a `{ title, subtitle }` that
 * must stay in view. `floating` lies over the content.
 */
export function ScreenFrame({ back, pinned, toolbar, footer, floating, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  const bottom = useBottomClearance();
  const goBack = back === true ? () => navigation.goBack() : back;

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.screen}>
      <View style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        <OfflineBanner />
        {Boolean(back || toolbar) && (
          <View style={[styles.bar, pinned && styles.ruled]}>
            {back && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={goBack} />}
            {pinned && <PinnedHeader {...pinned} />}
            <View style={[styles.toolbar, !pinned && styles.fill]}>{toolbar}</View>
          </View>
        )}
        {children}
        {footer && (
          <View style={[styles.footer, { paddingBottom: Math.max(bottom, space.md) }]}>
            <View style={styles.footerColumn}>{footer}</View>
          </View>
        )}
        {floating && <View style={[styles.floating, { bottom: bottom + space.md }]}>{floating}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const FLOATING_BUTTON_CLEARANCE = 80;

/** The scrolling content's style, clear of whatever the frame puts below or over it. */
export function useContentStyle({ back, pinned, toolbar, footer, floating }) {
  const bottom = useBottomClearance();
  const belowBar = back || toolbar ? 0 : space.lg;
  return {
    ...contentColumn,
    flexGrow: 1,
    gap: space.md,
    paddingTop: pinned ? 12 : belowBar,
    paddingBottom: space.lg + (footer ? 0 : bottom) + (floating ? FLOATING_BUTTON_CLEARANCE : 0),
  };
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  bar: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    paddingHorizontal: space.xs,
  },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.border },
  toolbar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  footer: { paddingTop: 12, borderTopWidth: 1, borderTopColor: colors.border },
  footerColumn: { ...contentColumn, gap: space.sm },
  floating: { position: 'absolute', right: space.md },
}));
