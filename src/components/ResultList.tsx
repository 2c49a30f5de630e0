import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import type { Row } from '../utils/resultRows';
import { getFittingFontSize, pickWiderText } from '../utils/textFit';
import { sizes, spacing, typography, VALUE_FONT_SIZES } from '../utils/theme';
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
  isLarge: boolean;
  onPress: (unitId: UnitId) => void;
  onCopy: (unitId: UnitId) => void;
};

export function ResultList({ rows, sourceUnitId, width, rowHeight, isLarge, ...rowProps }: Props) {
  const { fontScale } = useWindowDimensions();
  const longestValue = rows.map(row => row.valueText ?? '').reduce(pickWiderText, '');
  const symbolWidth = (isLarge ? sizes.largeSymbolColumn : sizes.symbolColumn) * fontScale;
  const widthBesideLabel = width - RESERVED_WIDTH - symbolWidth;
  const isStacked =
    getFittingFontSize(longestValue, widthBesideLabel) < VALUE_FONT_SIZES.min * fontScale;
  const valueWidth = isStacked ? width - RESERVED_WIDTH : widthBesideLabel;
  // Values shrink together, which keeps fixed decimals aligned.
  const valueFontSize = Math.min(
    isLarge ? VALUE_FONT_SIZES.large : typography.value.fontSize,
    getFittingFontSize(longestValue, valueWidth),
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
            isStacked={isStacked}
            isLarge={isLarge}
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
