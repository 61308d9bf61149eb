import { askForLocation, readLocationAccess } from '../services/location';
import { openLocationSettings } from '../services/locationPlatform';
import { accessChanged, selectAccess } from './slices/location.slice';

export const checkLocationAccess = () => async (dispatch, getState) => {
  const access = await readLocationAccess().catch(() => 'denied');
  const known = selectAccess(getState());
  // Safari can go on saying "unasked" while it sends positions.
  if (access !== known && !(access === 'unasked' && known === 'granted')) dispatch(accessChanged(access));
};

/** Prompts where the system still will, and otherwise opens its settings. */
export const turnOnLocation = () => async (dispatch, getState) => {
  const access = selectAccess(getState());
  if (access === 'blocked' || access === 'servicesOff') return openLocationSettings(access);
  const isAllowed = await askForLocation().catch(() => false);
  return dispatch(isAllowed ? accessChanged('granted') : checkLocationAccess());
};
