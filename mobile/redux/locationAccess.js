import { askForLocation, readLocationAccess } from '../services/location';
import { CAN_GRANT_LAPSE, openLocationSettings } from '../services/locationPlatform';
import { accessChanged, selectAccess } from './slices/location.slice';

export const checkLocationAccess = () => async (dispatch, getState) => {
  const access = await readLocationAccess().catch(() => 'denied');
  const known = selectAccess(getState());
  const isStillGranted = known === 'granted' && access === 'unasked' && !CAN_GRANT_LAPSE;
  if (access !== known && !isStillGranted) dispatch(accessChanged(access));
};

/** Prompts where the system still will, and otherwise opens its settings. */
export const turnOnLocation = () => async (dispatch, getState) => {
  const before = selectAccess(getState());
  if (before === 'servicesOff') return openLocationSettings(before);
  // Asked even when blocked: Android also says that after a dismissed prompt, or a change in Settings.
  if (await askForLocation().catch(() => false)) return dispatch(accessChanged('granted'));
  await dispatch(checkLocationAccess());
  const isStillBlocked = before === 'blocked' && selectAccess(getState()) === 'blocked';
  return isStillBlocked ? openLocationSettings(before) : undefined;
};
