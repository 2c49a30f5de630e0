import { strings } from '../utils/strings';
import type { UnitId } from '../utils/units';
import { refuseAction } from './refuseAction';
import type { AppThunk } from './rootReducer';
import { selectVisibleUnitIds } from './selectors';
import { unitToggled } from './unitsSlice';

/** Shows or hides `unitId`, and refuses to hide the last visible unit. */
export function toggleUnit(unitId: UnitId): AppThunk {
  return (dispatch, getState) => {
    const visibleUnitIds = selectVisibleUnitIds(getState());
    if (visibleUnitIds.length === 1 && visibleUnitIds.includes(unitId)) {
      dispatch(refuseAction(strings.units.keepOneVisible));
    } else {
      dispatch(unitToggled(unitId));
    }
  };
}
