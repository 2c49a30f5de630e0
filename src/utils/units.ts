/** All units, in the default display order. Each id is also the unit's symbol. */
export const UNIT_IDS = ['bar', 'psi', 'kPa', 'MPa', 'Pa', 'hPa', 'atm', 'mmHg', 'inHg'] as const;

export type UnitId = (typeof UNIT_IDS)[number];

export type UnitPreference = { unitId: UnitId; visible: boolean };

const PASCALS_PER_UNIT: Record<UnitId, number> = {
  bar: 100000,
  psi: 6894.757293168,
  kPa: 1000,
  MPa: 1000000,
  Pa: 1,
  hPa: 100,
  atm: 101325,
  mmHg: 133.322387415,
  inHg: 3386.389,
};

export function convertPressure(value: number, sourceUnitId: UnitId, targetUnitId: UnitId): number {
  return (value * PASCALS_PER_UNIT[sourceUnitId]) / PASCALS_PER_UNIT[targetUnitId];
}
