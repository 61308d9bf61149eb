import { createSlice } from '@reduxjs/toolkit';
import { persisted } from '../persisted';
import { signedOut } from './session.slice';

// The server lists a push for a day, and a café sends three at most.
const MAX_REMEMBERED = 600;

const initialState = {
  shownIds: [],
  /** The phone's settings refuse this app's notifications. */
  isBlocked: false,
};

const slice = createSlice({
  name: 'pushes',
  initialState,
  reducers: {
    pushesShown(state, { payload: ids }) {
      state.shownIds = [...state.shownIds, ...ids].slice(-MAX_REMEMBERED);
    },
    pushAccessChecked(state, { payload: isAllowed }) {
      state.isBlocked = !isAllowed;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { pushesShown, pushAccessChecked } = slice.actions;
export const pushesReducer = persisted(slice, { keep: ['shownIds'] });

export const selectShownPushIds = (state) => state.pushes.shownIds;
export const selectArePushesBlocked = (state) => state.pushes.isBlocked;
