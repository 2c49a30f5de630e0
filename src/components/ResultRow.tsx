import Copy from 'lucide-react-native/icons/copy';
import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { strings } from '../utils/strings';
import { sizes, spacing, type ColorName } from '../utils/theme';
import type { UnitId } from '../utils/units';
import { AppPressable } from './AppPressable';
import { Divider } from './Divider';
import { FittedValue } from './FittedValue';
import { IconButton } from './IconButton';
import { UnitLabel } from './UnitLabel';

type Props = {
  unitId: UnitId;
  valueText: string | null;
  isSource: boolean;
  isDimmed: boolean;
  hasDivider: boolean;
  /** Puts the value on its own line, below the label. */
  isStacked: boolean;
  isLarge: boolean;
  minHeight: number;
  valueWidth: number;
  valueFontSize: number;
  onPress: (unitId: UnitId) => void;
  onCopy: (unitId: UnitId) => void;
};

export const ResultRow = memo(function ResultRow(props: Props) {
  const { unitId, valueText, isSource, isDimmed, onPress, onCopy } = props;
  const { colors } = useTheme();
  const handleCopy = useCallback(() => onCopy(unitId), [onCopy, unitId]);
  const color: ColorName = isSource ? 'accent' : 'text';
  const isStale = isDimmed && valueText !== null;

  // The copy button is a sibling of the row's button: a screen reader cannot reach a nested one.
  return (
    <View style={isSource && { backgroundColor: colors.accentBackground }}>
      {props.hasDivider && <Divider />}
      <AppPressable
        label={strings.converter.getRowLabel(valueText, unitId)}
        accessibilityHint={isStale ? strings.converter.dimmedRowHint : strings.converter.rowHint}
        accessibilityState={{ selected: isSource }}
        pressedBackground={isSource ? 'accentPressed' : 'controlBackground'}
        onPress={() => onPress(unitId)}
        style={[
          styles.body,
          props.isStacked ? styles.stacked : styles.horizontal,
          { minHeight: props.minHeight },
        ]}
      >
        <FittedValue
          testID={`result-value-${unitId}`}
          text={valueText ?? strings.converter.noValue}
          color={isDimmed ? 'textDimmed' : color}
          availableWidth={props.valueWidth}
          maxFontSize={props.valueFontSize}
        />

        <UnitLabel
          unitId={unitId}
          symbolColor={color}
          isOneLine={props.isStacked}
          isLarge={props.isLarge}
        />
      </AppPressable>
      <View style={styles.copy}>
        <IconButton
          icon={Copy}
          size={sizes.smallIcon}
          label={strings.converter.getCopyLabel(unitId)}
          disabled={valueText === null}
          onPress={handleCopy}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  body: {
    paddingLeft: spacing.lg,
    paddingRight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  // The children are in the order of the accessible name, which is the reverse of the visual one.
  horizontal: { flexDirection: 'row-reverse', alignItems: 'center', gap: spacing.sm },
  stacked: { flexDirection: 'column-reverse', alignItems: 'flex-end', justifyContent: 'center' },
  copy: { position: 'absolute', right: 0, top: 0, bottom: 0, justifyContent: 'center' },
});
