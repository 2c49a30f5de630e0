import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { radii } from '../utils/theme';

export function Card({ style, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  return <View {...viewProps} style={[styles.card, { backgroundColor: colors.surface }, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
});
