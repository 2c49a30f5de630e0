import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';

import { useTheme } from '../hooks/useTheme';
import { sizes, type ColorName } from '../utils/theme';

type Props = { icon: LucideIcon; color?: ColorName; size?: number };

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'textSecondary',
  size = sizes.icon,
}: Props) {
  const { colors } = useTheme();
  return <Glyph color={colors[color]} size={size} />;
});
