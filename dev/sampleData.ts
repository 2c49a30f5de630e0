import type { RecentConversion } from '../src/store/recentsSlice';
import { convertPressure, type UnitId } from '../src/utils/units';

const MINUTE_MS = 60_000;

type Sample = [inputValue: number, unitId: UnitId, ageMinutes: number, expression?: string];

const SAMPLES: Sample[] = [
  [37, 'psi', 0, '32+5'],
  [2.2, 'bar', 12],
  [1013.25, 'hPa', 180],
  [120, 'mmHg', 1440],
  [29.92, 'inHg', 2880],
  [15, 'MPa', 8640, '10*1.5'],
];

export function createSampleRecent(
  [inputValue, sourceUnitId, ageMinutes, expression]: Sample,
  id: string,
): RecentConversion {
  return {
    id,
    createdAt: new Date(Date.now() - ageMinutes * MINUTE_MS).toISOString(),
    sourceUnitId,
    expression: expression ?? null,
    valuePa: convertPressure(inputValue, sourceUnitId, 'Pa'),
    inputValue,
  };
}

/** Returns `count` recent conversions, newest first. The first six are 37 psi to 15 MPa above. */
export function createSampleRecents(count = SAMPLES.length): RecentConversion[] {
  return Array.from({ length: count }, (_, index) =>
    createSampleRecent(
      SAMPLES[index] ?? [200 + index * 2.5, 'kPa', index * 1500],
      `sample-${index}`,
    ),
  );
}
