import { useState } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../components/AppText';
import { ScreenTitle } from '../components/ScreenTitle';
import { TextButton } from '../components/TextButton';
import { UnitList } from '../components/UnitList';
import { useAppDispatch } from '../hooks/useAppDispatch';
import { useAppSelector } from '../hooks/useAppSelector';
import { useContentArea } from '../hooks/useContentArea';
import { selectUnits } from '../store/selectors';
import { unitMoved, unitsReset } from '../store/unitsSlice';
import { toggleUnit } from '../store/unitsThunks';
import { strings } from '../utils/strings';
import { radii, sizes, spacing } from '../utils/theme';
import { ScreenToast } from './ScreenToast';

export function UnitsScreen() {
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectUnits);
  const { padding } = useContentArea(sizes.readableWidth);
  const [isDragging, setIsDragging] = useState(false);

  function handleMove(fromIndex: number, toIndex: number) {
    dispatch(unitMoved({ fromIndex, toIndex }));
    AccessibilityInfo.announceForAccessibility(
      strings.units.getMoveAnnouncement(toIndex + 1, units.length),
    );
  }

  return (
    <>
      <ScrollView scrollEnabled={!isDragging} contentContainerStyle={padding}>
        <ScreenTitle>{strings.units.title}</ScreenTitle>
        <AppText preset="instructions" color="textSecondary" style={styles.instructions}>
          {strings.units.instructions}
        </AppText>
        <UnitList
          units={units}
          onToggle={unitId => dispatch(toggleUnit(unitId))}
          onMove={handleMove}
          onDraggingChange={setIsDragging}
        />
        <TextButton
          label={strings.units.reset}
          background="surface"
          pressedBackground="controlBackground"
          onPress={() => dispatch(unitsReset())}
          style={styles.reset}
        />
      </ScrollView>
      <ScreenToast />
    </>
  );
}

const styles = StyleSheet.create({
  instructions: { marginHorizontal: spacing.sm, marginTop: -spacing.xs, marginBottom: spacing.lg },
  reset: { minHeight: sizes.largeControl, marginTop: spacing.lg, borderRadius: radii.card },
});
