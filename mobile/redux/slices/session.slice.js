import { createSlice } from '@reduxjs/toolkit';
import { secureStorage } from '../../services/secureStorage';
import { persisted } from '../persisted';

const initialState = { token: null, user: null };

// The secure store is meant for small values.
const essentials = ({ id, email, role, notifyEnabled }) => ({ id, email, role, notifyEnabled });

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (state, { payload: { token, user } }) => ({ token, user: essentials(user) }),
    userChanged: (state, { payload: { user } }) => ({ ...state, user: essentials(user) }),
    /** Every slice that holds something personal resets on this. */
    signedOut: () => initialState,
  },
});

export const { signedIn, userChanged, signedOut } = slice.actions;
export const sessionReducer = persisted(slice, { keep: ['token', 'user'], storage: secureStorage });

export const selectToken = (state) => state.session.token;
export const selectIsSignedIn = (state) => state.session.token != null;
export const selectUser = (state) => state.session.user;
export const selectWantsPushes = (state) => state.session.user?.notifyEnabled ?? false;
