import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';

import { strings } from '../utils/strings';
import { MAX_CONTROL_FONT_SCALE, radii, sizes, spacing } from '../utils/theme';
import type { UnitId } from '../utils/units';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

type Props = { unitId: UnitId; isExpanded: boolean; onPress: () => void };

export function SourceUnitChip({ unitId, isExpanded, onPress }: Props) {
  return (
    <AppPressable
      testID="source-unit-chip"
      label={strings.converter.getChipLabel(unitId)}
      aria-expanded={isExpanded}
      background="accentBackground"
      pressedBackground="accentPressed"
      onPress={onPress}
      style={styles.chip}
    >
      <AppText preset="brand" color="accent" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {unitId}
      </AppText>
      <Icon icon={ChevronDown} color="accent" size={sizes.smallIcon} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
  },
});
