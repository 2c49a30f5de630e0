import Check from 'lucide-react-native/icons/check';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { strings } from '../utils/strings';
import { radii, sizes, spacing } from '../utils/theme';
import type { UnitId } from '../utils/units';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';

type Props = {
  isVisible: boolean;
  unitIds: UnitId[];
  sourceUnitId: UnitId;
  onChoose: (unitId: UnitId) => void;
  onClose: () => void;
};

export function SourceUnitSheet({ isVisible, unitIds, sourceUnitId, onChoose, onClose }: Props) {
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const { sheetTitle } = strings.converter;
  return (
    <BottomSheet title={sheetTitle} isVisible={isVisible} onClose={onClose}>
      <View role="radiogroup" aria-label={sheetTitle}>
        {unitIds.map(unitId => {
          const isSelected = unitId === sourceUnitId;
          return (
            <AppPressable
              key={unitId}
              testID={`source-unit-option-${unitId}`}
              role="radio"
              label={strings.getUnitLabel(unitId)}
              aria-checked={isSelected}
              background={isSelected ? 'accentBackground' : undefined}
              pressedBackground={isSelected ? 'accentPressed' : 'controlBackground'}
              onPress={() => onChoose(unitId)}
              style={styles.option}
            >
              <View style={[styles.label, !isLargeText && styles.horizontalLabel]}>
                <AppText
                  preset="symbol"
                  color={isSelected ? 'accent' : 'text'}
                  style={{ minWidth: sizes.unitLabelWidth.symbol * fontScale }}
                >
                  {unitId}
                </AppText>
                <AppText color={isSelected ? 'accent' : 'textSecondary'} style={styles.name}>
                  {strings.unitNames[unitId]}
                </AppText>
              </View>
              {isSelected && <Icon icon={Check} color="accent" />}
            </AppPressable>
          );
        })}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.largeControl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.key,
  },
  label: { flex: 1 },
  horizontalLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  name: { flexShrink: 1 },
});
