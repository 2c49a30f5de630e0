import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { strings } from '../utils/strings';
import { radii, shadows, sizes, spacing } from '../utils/theme';
import type { UnitPreference } from '../utils/units';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { SwitchIndicator } from './SwitchIndicator';

const DRAG_DELAY_MS = 200;

type Props = {
  unit: UnitPreference;
  isFirst: boolean;
  isLast: boolean;
  isDragging: boolean;
  onToggle: () => void;
  onDragStart: () => void;
  onMove: (offset: -1 | 1) => void;
};

export function UnitRow({
  unit,
  isFirst,
  isLast,
  isDragging,
  onToggle,
  onDragStart,
  onMove,
}: Props) {
  const { colors } = useTheme();
  const { unitId, visible } = unit;
  const moveActions = [
    ...(isFirst ? [] : [{ name: 'moveUp', label: strings.units.moveUp }]),
    ...(isLast ? [] : [{ name: 'moveDown', label: strings.units.moveDown }]),
  ];
  return (
    <View
      style={[styles.row, isDragging && [styles.raised, { backgroundColor: colors.keyBackground }]]}
    >
      {!isFirst && !isDragging && <Divider />}
      <AppPressable
        testID={`drag-handle-${unitId}`}
        label={strings.units.getHandleLabel(unitId)}
        accessibilityActions={moveActions}
        onAccessibilityAction={event => onMove(event.nativeEvent.actionName === 'moveUp' ? -1 : 1)}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={onDragStart}
        pressedBackground={isDragging ? 'keyBackground' : undefined}
        style={styles.handle}
      >
        <Icon icon={GripVertical} color={isDragging ? 'accent' : 'textSecondary'} />
      </AppPressable>
      <AppPressable
        role="switch"
        label={strings.getUnitLabel(unitId)}
        aria-checked={visible}
        onPress={onToggle}
        style={styles.toggle}
      >
        <View style={styles.label}>
          <AppText preset="symbol" color={visible ? 'text' : 'textDimmed'}>
            {unitId}
          </AppText>
          <AppText preset="caption" color="textSecondary">
            {strings.unitNames[unitId]}
          </AppText>
        </View>
        <SwitchIndicator isOn={visible} />
      </AppPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.unitRow, flexDirection: 'row' },
  raised: { borderRadius: radii.key, boxShadow: shadows.raised },
  handle: {
    width: sizes.dragHandle,
    borderRadius: radii.key,
    alignItems: 'center',
    justifyContent: 'center',
  },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1, gap: spacing.xxs },
});
