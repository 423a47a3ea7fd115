// A card's QR code: black on white in both themes, inside the blank border that scanners need.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { radius } from '../../../shared/constants/theme';
import { useTheme } from '../../../shared/hooks/useTheme';

// Four modules on each side of the smallest code, which has 21. Larger codes get more than four.
const QUIET_SHARE = 4 / (21 + 2 * 4);

export function CardCode({ card, size }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const padding = Math.ceil(size * QUIET_SHARE);
  return (
    <View
      accessible
      role="img"
      aria-label={t('cards.code', { name: card.fullName })}
      style={{ padding, borderRadius: radius.sm, backgroundColor: colors.codePaper }}
    >
      <QRCode
        value={card.cardQrPayload}
        size={size - 2 * padding}
        color={colors.codeInk}
        backgroundColor={colors.codePaper}
      />
    </View>
  );
}
