// The household's cards, fanned out.
import { View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../../shared/hooks/useTheme';

export function WelcomeArt() {
  const { colors, tints } = useTheme();
  const card = { x: 52, y: 48, width: 176, height: 112, rx: 18 };
  return (
    <View aria-hidden style={{ alignItems: 'center' }}>
      <Svg width={280} height={208} viewBox="0 0 280 208">
        <Defs>
          <LinearGradient id="welcome" x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.cardFrom} />
            <Stop offset="1" stopColor={colors.cardTo} />
          </LinearGradient>
        </Defs>
        <Circle cx={140} cy={104} r={104} fill={tints.primary} />
        <Rect {...card} fill={colors.brand} opacity={0.3} transform="rotate(14 140 104)" />
        <Rect {...card} fill={colors.brand} opacity={0.55} transform="rotate(5 140 104)" />
        <G transform="rotate(-6 140 104)">
          <Rect {...card} fill="url(#welcome)" />
          <Path d="M84 68v24M72 80h24" stroke={colors.onCard} strokeWidth={8} strokeLinecap="round" />
          <Path
            d="M72 124h74M72 140h46"
            stroke={colors.onCardSecondary}
            strokeWidth={7}
            strokeLinecap="round"
          />
          <Rect x={168} y={100} width={44} height={44} rx={10} fill={colors.onCard} />
          <Path
            d="M179 122l8 8 14-16"
            fill="none"
            stroke={colors.cardFrom}
            strokeWidth={5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      </Svg>
    </View>
  );
}
