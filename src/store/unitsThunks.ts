import { strings } from '../utils/strings';
import type { UnitId } from '../utils/units';
import { refuseAction } from './refuseAction';
import type { AppThunk } from './rootReducer';
import { selectUnits } from './selectors';
import { unitToggled } from './unitsSlice';

/** Shows or hides `unitId`, and refuses to hide the last visible unit. */
export function toggleUnit(unitId: UnitId): AppThunk {
  return (dispatch, getState) => {
    const isLastVisible = selectUnits(getState()).every(
      unit => unit.visible === (unit.unitId === unitId),
    );
    if (isLastVisible) {
      dispatch(refuseAction(strings.units.keepOneVisible));
    } else {
      dispatch(unitToggled(unitId));
    }
  };
}
