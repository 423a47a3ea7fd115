// Floats over the list. With large text it keeps only its icon, so that it hides little.
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../../shared/components/Button';
import { radius, space } from '../../../shared/constants/theme';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { pickStyles, themedStyles } from '../../../shared/hooks/useTheme';

export function NewRefundButton({ onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const props = { icon: Plus, label: t('screens.RefundWizard'), onPress };
  return useLargeText() ? (
    <IconButton {...props} tone="onPrimary" style={pickStyles(styles, 'floating', 'round')} />
  ) : (
    <Button {...props} style={pickStyles(styles, 'floating', 'wide')} />
  );
}

const useStyles = themedStyles(({ colors, liftedShadow }) => ({
  floating: { minHeight: 56, borderRadius: radius.round, boxShadow: liftedShadow },
  wide: { paddingRight: space.lg },
  round: { width: 56, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.primary },
}));
