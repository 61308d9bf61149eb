import { createSlice } from '@reduxjs/toolkit';
import { persisted } from '../persisted';

const slice = createSlice({
  name: 'server',
  initialState: { isReachable: true, isDemo: false },
  reducers: {
    reachabilityChanged: (state, { payload: isReachable }) => ({ ...state, isReachable }),
    serverDescribed: (state, { payload: { demo } }) => ({ ...state, isDemo: demo }),
  },
});

export const { reachabilityChanged, serverDescribed } = slice.actions;
export const serverReducer = persisted(slice, { keep: ['isDemo'] });

export const selectIsDemo = (state) => state.server.isDemo;

/** The phone has no connection, or the last request got no answer. */
export const selectIsOffline = (state) => !state.api.config.online || !state.server.isReachable;

export const selectIsForeground = (state) => state.api.config.focused;
