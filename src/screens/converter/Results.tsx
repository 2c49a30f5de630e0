import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Card } from '../../components/Card';
import { ResultRow } from '../../components/ResultRow';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { tapRow } from '../../store/inputThunks';
import {
  selectSourceUnitId,
  selectVisibleUnitIds,
  selectWidestValueText,
} from '../../store/selectors';
import type { ConverterLayout } from '../../utils/converterLayout';
import { getValueFit } from '../../utils/valueFit';
import { RowCopyButton } from './RowCopyButton';
import { RowValue } from './RowValue';

export function Results({ layout }: { layout: ConverterLayout }) {
  const dispatch = useAppDispatch();
  const { fontScale } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const unitIds = useAppSelector(selectVisibleUnitIds);
  const sourceUnitId = useAppSelector(selectSourceUnitId);
  const fit = useAppSelector(
    state => getValueFit(selectWidestValueText(state), layout, fontScale),
    shallowEqual,
  );

  return (
    <Card style={styles.card}>
      {/* By default, the first tap in a scroll view only takes the focus from the field. */}
      <ScrollView
        ref={scrollViewRef}
        persistentScrollbar
        onLayout={() => scrollViewRef.current?.flashScrollIndicators()}
        keyboardShouldPersistTaps="always"
        alwaysBounceVertical={false}
      >
        {unitIds.map((unitId, index) => (
          <ResultRow
            key={unitId}
            unitId={unitId}
            value={<RowValue unitId={unitId} isSource={unitId === sourceUnitId} fit={fit} />}
            copyButton={<RowCopyButton unitId={unitId} />}
            isSource={unitId === sourceUnitId}
            hasDivider={index > 0 && ![unitId, unitIds[index - 1]].includes(sourceUnitId)}
            isStacked={fit.isStacked}
            isLarge={layout.kind === 'tablet'}
            minHeight={layout.rowHeight}
            onPress={() => dispatch(tapRow(unitId))}
          />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
});
