import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../utils/theme';

type Props = { size: number; dialColor?: ColorName };

/** The shapes of assets/mark.svg, in the theme's colors. */
export function Logo({ size, dialColor = 'text' }: Props) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <G fill="none" strokeWidth={11} strokeLinecap="round">
        <Path d="M21.7 83.3 A40 40 0 0 1 63.7 17.4" stroke={colors[dialColor]} />
        <Path d="M87.6 41.3 A40 40 0 0 1 78.3 83.3" stroke={colors.primary} />
      </G>
      <Path d="M43.5 48.5 L76 27 Q79 26 78 29 L56.5 61.5Z" fill={colors.primary} />
      <Circle cx={50} cy={55} r={11} fill={colors.primary} />
    </Svg>
  );
}
