import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { sizes, spacing } from '../utils/theme';

/** A line along the top edge of its parent row. It adds no height. */
export const Divider = memo(function Divider() {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.divider }]} />;
});

const styles = StyleSheet.create({
  divider: { position: 'absolute', top: 0, left: spacing.lg, right: 0, height: sizes.divider },
});
