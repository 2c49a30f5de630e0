import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import type { Row } from '../utils/resultRows';
import { getFittingFontSize } from '../utils/textFit';
import { sizes, spacing, typography } from '../utils/theme';
import type { UnitId } from '../utils/units';
import { Card } from './Card';
import { ResultRow } from './ResultRow';

/** The row's padding, the gap after its label and its copy button. */
const RESERVED_WIDTH = spacing.lg + spacing.sm + sizes.touchTarget;

type Props = {
  rows: Row[];
  sourceUnitId: UnitId;
  isDimmed: boolean;
  width: number;
  rowHeight: number;
  onPress: (unitId: UnitId) => void;
  onCopy: (unitId: UnitId) => void;
};

export function ResultList({ rows, sourceUnitId, width, rowHeight, ...rowProps }: Props) {
  const { fontScale } = useWindowDimensions();
  const valueWidth = width - RESERVED_WIDTH - sizes.symbolColumn * fontScale;
  // Values shrink together, which keeps fixed decimals aligned.
  const valueFontSize = Math.min(
    typography.value.fontSize,
    ...rows.map(row => getFittingFontSize(row.valueText ?? '', valueWidth)),
  );

  return (
    <Card style={styles.card}>
      {/* By default, the first tap in a scroll view only takes the focus from the field. */}
      <ScrollView keyboardShouldPersistTaps="always" alwaysBounceVertical={false}>
        {rows.map(({ unitId, valueText }, index) => (
          <ResultRow
            key={unitId}
            unitId={unitId}
            valueText={valueText}
            isSource={unitId === sourceUnitId}
            hasDivider={index > 0 && ![unitId, rows[index - 1]?.unitId].includes(sourceUnitId)}
            minHeight={rowHeight}
            valueWidth={valueWidth}
            valueFontSize={valueFontSize}
            {...rowProps}
          />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
});
