import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { typography, type ColorName } from '../utils/theme';

type Props = TextProps & { preset?: keyof typeof typography; color?: ColorName };

export function AppText({ preset = 'body', color = 'text', style, ...textProps }: Props) {
  const { colors } = useTheme();
  return <Text {...textProps} style={[presetStyles[preset], { color: colors[color] }, style]} />;
}

const presetStyles = StyleSheet.create(typography);
