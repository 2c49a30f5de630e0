import { formatValue, type NumberFormat, type Precision } from './numberFormat';
import { convertPressure, type UnitId } from './units';

type RowOptions = {
  sourceUnitId: UnitId;
  unitIds: readonly UnitId[];
  numberFormat: NumberFormat;
  precision: Precision;
};

/** `valueText` is null if there is no value to convert. */
export type Row = { unitId: UnitId; valueText: string | null };

export function createRows(value: number | null, options: RowOptions): Row[] {
  const { sourceUnitId, unitIds, numberFormat, precision } = options;
  return unitIds.map(unitId => ({
    unitId,
    valueText:
      value === null
        ? null
        : formatValue(convertPressure(value, sourceUnitId, unitId), numberFormat, precision),
  }));
}
