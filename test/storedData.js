import { UNIT_IDS } from '../src/utils/units';

/** Maps `{ settings, units, recents }` to the storage entries that the app would have written. */
export function toStorageEntries(stored) {
  return Object.fromEntries(
    Object.entries(stored).map(([name, data]) => [
      `pascaline.${name}`,
      JSON.stringify({ version: 1, data }),
    ]),
  );
}

/** Returns stored units in the default order, with only `visibleUnitIds` visible. */
export function createStoredUnits(visibleUnitIds) {
  return UNIT_IDS.map((unitId, position) => ({
    unitId,
    position,
    visible: visibleUnitIds.includes(unitId),
  }));
}

/** Maps the options of a case in test/cases/ to stored settings. */
export function toStoredSettings({ sourceUnitId, numberFormat, precision = 'auto' }) {
  const precisionSettings =
    precision === 'auto' ? {} : { precisionMode: 'fixed', fixedDecimals: precision };
  return { sourceUnitId, numberFormat, ...precisionSettings };
}
