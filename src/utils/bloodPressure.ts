import { formatValue, type NumberFormat } from './numberFormat';
import { convertPressure, type UnitId } from './units';

const PAIR_PATTERN = /^([\d.]+)\/([\d.]+)$/;
const SYSTOLIC_MMHG = { min: 60, max: 260 };
const DIASTOLIC_MMHG = { min: 30, max: 160 };

const TARGET_BY_SOURCE: Partial<Record<UnitId, { unitId: UnitId; decimalCount: number }>> = {
  mmHg: { unitId: 'kPa', decimalCount: 1 },
  kPa: { unitId: 'mmHg', decimalCount: 0 },
};

function isWithinRange(
  value: number,
  unitId: UnitId,
  range: { min: number; max: number },
): boolean {
  const pascals = convertPressure(value, unitId, 'Pa');
  return (
    pascals >= convertPressure(range.min, 'mmHg', 'Pa') &&
    pascals <= convertPressure(range.max, 'mmHg', 'Pa')
  );
}

/** Returns "16.0/10.7 kPa" for the input "120/80" in mmHg, or null if it is no possible reading. */
export function formatBloodPressure(
  input: string,
  sourceUnitId: UnitId,
  numberFormat: NumberFormat,
): string | null {
  const target = TARGET_BY_SOURCE[sourceUnitId];
  const match = PAIR_PATTERN.exec(input);
  if (!target || !match) {
    return null;
  }
  const systolic = Number(match[1]);
  const diastolic = Number(match[2]);
  const isPossibleReading =
    isWithinRange(systolic, sourceUnitId, SYSTOLIC_MMHG) &&
    isWithinRange(diastolic, sourceUnitId, DIASTOLIC_MMHG) &&
    diastolic < systolic;
  if (!isPossibleReading) {
    return null;
  }
  const pair = [systolic, diastolic]
    .map(value => convertPressure(value, sourceUnitId, target.unitId))
    .map(value => formatValue(value, numberFormat, target.decimalCount));
  return `${pair.join('/')} ${target.unitId}`;
}
