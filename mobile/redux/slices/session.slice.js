import { createSlice } from '@reduxjs/toolkit';
import { secureStorage } from '../../services/secureStorage';
import { persisted } from '../persisted';

const initialState = { token: null, user: null };

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (state, { payload: { token, user } }) => ({ token, user }),
    /** Every slice that holds something personal resets on this. */
    signedOut: () => initialState,
  },
});

export const { signedIn, signedOut } = slice.actions;
export const sessionReducer = persisted(slice, { keep: ['token', 'user'], storage: secureStorage });

export const selectToken = (state) => state.session.token;
