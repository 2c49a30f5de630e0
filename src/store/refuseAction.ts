import type { AppThunk } from './rootReducer';
import { toastShown } from './toastSlice';

/** Reports an action that had no effect, with a reject haptic and a toast that names the cause. */
export function refuseAction(message: string): AppThunk {
  return (dispatch, _getState, { haptics }) => {
    haptics.trigger('reject');
    dispatch(toastShown({ message, tone: 'error' }));
  };
}
