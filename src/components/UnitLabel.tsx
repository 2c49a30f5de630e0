import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { strings } from '../utils/strings';
import { spacing, type ColorName } from '../utils/theme';
import type { UnitId } from '../utils/units';
import { AppText } from './AppText';

type Props = { unitId: UnitId; symbolColor: ColorName; isOneLine: boolean; isLarge: boolean };

/** A unit's symbol and name. The name is ellipsized when the row needs the width. */
export const UnitLabel = memo(function UnitLabel({
  unitId,
  symbolColor,
  isOneLine,
  isLarge,
}: Props) {
  return (
    <View style={isOneLine ? styles.oneLine : styles.twoLines}>
      <AppText
        preset={isLarge ? 'instructions' : 'smallCaption'}
        color="textSecondary"
        numberOfLines={1}
        style={styles.name}
      >
        {strings.unitNames[unitId]}
      </AppText>
      <AppText preset={isLarge ? 'heading' : 'symbol'} color={symbolColor}>
        {unitId}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  twoLines: { flex: 1, flexDirection: 'column-reverse' },
  oneLine: {
    alignSelf: 'stretch',
    flexDirection: 'row-reverse',
    justifyContent: 'flex-end',
    alignItems: 'baseline',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
