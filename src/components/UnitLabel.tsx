import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { strings } from '../utils/strings';
import type { ColorName } from '../utils/theme';
import type { UnitId } from '../utils/units';
import { AppText } from './AppText';

type Props = { unitId: UnitId; symbolColor: ColorName };

/** A unit's symbol above its name. The name is ellipsized when the row needs the width. */
export const UnitLabel = memo(function UnitLabel({ unitId, symbolColor }: Props) {
  return (
    <View style={styles.label}>
      <AppText preset="symbol" color={symbolColor} numberOfLines={1}>
        {unitId}
      </AppText>
      <AppText preset="smallCaption" color="textSecondary" numberOfLines={1}>
        {strings.unitNames[unitId]}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  label: { flex: 1 },
});
