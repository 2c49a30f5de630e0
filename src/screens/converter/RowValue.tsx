import { FittedValue } from '../../components/FittedValue';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsDimmed, selectValueText } from '../../store/selectors';
import { strings } from '../../utils/strings';
import type { UnitId } from '../../utils/units';
import type { ValueFit } from '../../utils/valueFit';

type Props = { unitId: UnitId; isSource: boolean; fit: ValueFit };

export function RowValue({ unitId, isSource, fit }: Props) {
  const valueText = useAppSelector(state => selectValueText(state, unitId));
  const isDimmed = useAppSelector(selectIsDimmed);
  const activeColor = isSource ? 'accent' : 'text';
  return (
    <FittedValue
      testID={`result-value-${unitId}`}
      text={valueText ?? strings.converter.noValue}
      color={isDimmed ? 'textDimmed' : activeColor}
      minWidth={fit.minWidth}
      maxWidth={fit.maxWidth}
      maxFontSize={fit.maxFontSize}
    />
  );
}
