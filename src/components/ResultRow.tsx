import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { strings } from '../utils/strings';
import { sizes, spacing } from '../utils/theme';
import type { UnitId } from '../utils/units';
import { Divider } from './Divider';
import { UnitLabel } from './UnitLabel';

type Props = {
  unitId: UnitId;
  value: ReactNode;
  copyButton: ReactNode;
  isSource: boolean;
  hasDivider: boolean;
  isStacked: boolean;
  isLarge: boolean;
  minHeight: number;
  onPress: () => void;
};

/**
 * The row's accessible name is its text, so a new value re-renders `value` alone. The text is in
 * spoken order (value, name, symbol), and the reversed flex directions give the visual order.
 */
export function ResultRow(props: Props) {
  const {
    unitId,
    value,
    copyButton,
    isSource,
    hasDivider,
    isStacked,
    isLarge,
    minHeight,
    onPress,
  } = props;
  const { colors } = useTheme();
  const pressedStyle = {
    backgroundColor: isSource ? colors.accentPressed : colors.controlBackground,
  };

  return (
    <View style={isSource && { backgroundColor: colors.accentBackground }}>
      {hasDivider && <Divider />}
      <Pressable
        role="button"
        accessibilityHint={strings.converter.rowHint}
        accessibilityState={{ selected: isSource }}
        onPress={onPress}
        style={({ pressed }) => [
          styles.body,
          isStacked ? styles.stacked : styles.horizontal,
          { minHeight },
          pressed && pressedStyle,
        ]}
      >
        {value}
        <UnitLabel
          unitId={unitId}
          symbolColor={isSource ? 'accent' : 'text'}
          isOneLine={isStacked}
          isLarge={isLarge}
        />
      </Pressable>
      {/* A sibling of the row's button: a screen reader cannot reach a nested one. */}
      <View style={styles.copyButton}>{copyButton}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { paddingLeft: spacing.lg, paddingRight: sizes.touchTarget, paddingVertical: spacing.xs },
  horizontal: { flexDirection: 'row-reverse', alignItems: 'center', gap: spacing.sm },
  stacked: {
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingVertical: spacing.xxs,
  },
  copyButton: { position: 'absolute', right: 0, top: 0, bottom: 0, justifyContent: 'center' },
});
