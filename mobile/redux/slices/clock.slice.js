import { createSlice } from '@reduxjs/toolkit';
import { persisted } from '../persisted';

const slice = createSlice({
  name: 'clock',
  // `offset` is how far the server's clock is ahead of the phone's.
  initialState: () => ({ offset: 0, tickedAt: Date.now() }),
  reducers: {
    ticked: (state, { payload: tickedAt }) => ({ ...state, tickedAt }),
    clockCorrected: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { ticked, clockCorrected } = slice.actions;
export const clockReducer = persisted(slice, { keep: ['offset'] });

export const selectClockOffset = (state) => state.clock.offset;

/** The server's time at the last tick, which is a few seconds old at most. */
export const selectNow = (state) => state.clock.tickedAt + state.clock.offset;
