import * as v from 'valibot';

import { UNIT_IDS, type UnitPreference } from '../../utils/units';
import { selectUnits } from '../selectors';
import { DEFAULT_UNITS } from '../unitsSlice';
import { parseValidElements, removeDuplicates, type StoredRecord } from './storedRecord';

const unitSchema = v.object({
  unitId: v.picklist(UNIT_IDS),
  visible: v.fallback(v.boolean(), true),
  position: v.fallback(v.pipe(v.number(), v.integer(), v.minValue(0)), UNIT_IDS.length),
});

function ensureVisibleUnit(units: UnitPreference[]): UnitPreference[] {
  return units.some(unit => unit.visible)
    ? units
    : units.map(({ unitId }, index) => ({ unitId, visible: index === 0 }));
}

export const unitsRecord: StoredRecord<UnitPreference[]> = {
  key: 'pascaline.units',

  selectValue: selectUnits,

  toState: units => ({ units }),

  toData: units => units.map((unit, position) => ({ ...unit, position })),

  parseData(data) {
    const storedUnits = parseValidElements(unitSchema, data)
      .sort((left, right) => left.position - right.position)
      .map(({ unitId, visible }) => ({ unitId, visible }));
    return ensureVisibleUnit(removeDuplicates([...storedUnits, ...DEFAULT_UNITS], 'unitId'));
  },

  mergeValues(stored, current) {
    const isReordered = current.some((unit, index) => unit.unitId !== UNIT_IDS[index]);
    const hiddenUnitIds = [...stored, ...current]
      .filter(unit => !unit.visible)
      .map(unit => unit.unitId);
    return ensureVisibleUnit(
      (isReordered ? current : stored).map(({ unitId }) => ({
        unitId,
        visible: !hiddenUnitIds.includes(unitId),
      })),
    );
  },
};
