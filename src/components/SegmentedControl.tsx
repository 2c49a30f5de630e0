import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { useTheme } from '../hooks/useTheme';
import { radii, spacing } from '../utils/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

type Props<Value extends string> = {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  titles: Record<Value, string>;
  getSubtitle?: (value: Value) => string;
  onSelect: (value: Value) => void;
};

export function SegmentedControl<Value extends string>(props: Props<Value>) {
  const { label, values, selectedValue, titles, getSubtitle, onSelect } = props;
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        !isLargeText && styles.horizontalTrack,
        { backgroundColor: colors.background },
      ]}
    >
      {values.map(value => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'accent' : 'textSecondary';
        const subtitle = getSubtitle?.(value);
        return (
          <AppPressable
            key={value}
            role="radio"
            label={subtitle ? `${titles[value]} ${subtitle}` : titles[value]}
            aria-checked={isSelected}
            background={isSelected ? 'accentBackground' : undefined}
            pressedBackground={isSelected ? 'accentPressed' : 'controlBackground'}
            onPress={() => onSelect(value)}
            style={[
              styles.segment,
              !isLargeText && styles.horizontalSegment,
              isSelected && { borderColor: colors.accentPressed },
            ]}
          >
            <AppText preset="symbol" color={color}>
              {titles[value]}
            </AppText>
            {subtitle && (
              <AppText preset="smallCaption" color={color}>
                {subtitle}
              </AppText>
            )}
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    margin: spacing.sm,
    padding: spacing.xxs,
    borderRadius: radii.control + spacing.xxs,
  },
  horizontalTrack: { flexDirection: 'row' },
  horizontalSegment: { flex: 1 },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
