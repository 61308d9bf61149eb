import { createSlice } from '@reduxjs/toolkit';
import { distanceMetres } from '../../../rules/geo.js';
import { SECOND } from '../../../rules/time.js';

const JITTER_METRES = 20;
/** Past this, a fix can be out by two minutes' walk or more. */
const ROUGH_FROM_METRES = 100;
/** How long an exact position outweighs rough fixes. A walker is soon somewhere else. */
const EXACT_LASTS = 30 * SECOND;

const isRough = ({ accuracy }) => accuracy > ROUGH_FROM_METRES;

function hasReallyMoved(position, fix) {
  if (fix.accuracy < position.accuracy / 2 && position.accuracy > JITTER_METRES) return true;
  if (isRough(position) && !isRough(fix)) return true;
  return distanceMetres(position, fix) >= Math.max(JITTER_METRES, fix.accuracy);
}

const slice = createSlice({
  name: 'location',
  initialState: {
    /** checking, unasked, denied, blocked (denied for good), servicesOff or granted. */
    access: 'checking',
    /** The latest { lat, lon, accuracy, takenAt }, which the dot follows. */
    fix: null,
    /** The latest fix that was more than jitter. Minutes and order follow this. */
    position: null,
    lastExactAt: null,
    isFixOverdue: false,
  },
  reducers: {
    accessChanged(state, { payload: access }) {
      state.access = access;
      if (access !== 'granted') Object.assign(state, { fix: null, position: null, isFixOverdue: false });
    },
    fixReceived(state, { payload: fix }) {
      state.fix = fix;
      state.isFixOverdue = false;
      if (!isRough(fix)) state.lastExactAt = fix.takenAt;
      const { position, lastExactAt } = state;
      const isNoLongerExact = position && !isRough(position) && fix.takenAt - lastExactAt > EXACT_LASTS;
      if (!position || isNoLongerExact || hasReallyMoved(position, fix)) state.position = fix;
    },
    fixOverdue: (state) => ({ ...state, fix: null, position: null, isFixOverdue: true }),
  },
});

export const { accessChanged, fixReceived, fixOverdue } = slice.actions;
export const locationReducer = slice.reducer;

export const selectAccess = (state) => state.location.access;
export const selectFix = (state) => state.location.fix;
export const selectPosition = (state) => state.location.position;

/** Where walks start: the user, or else the map's centre. The map starts where the saved list was. */
export const selectOrigin = ({ location, nearby }) =>
  location.position ?? (nearby.view ?? nearby.saved?.view)?.camera ?? null;

/** How far to trust the minutes: exact, rough, or centre for minutes from the map's centre. */
export function selectOriginKind({ location: { position } }) {
  if (!position) return 'centre';
  return isRough(position) ? 'rough' : 'exact';
}

export function selectMetresTo(state, place) {
  const origin = selectOrigin(state);
  return origin && distanceMetres(origin, place);
}
