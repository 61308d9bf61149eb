import { createSlice } from '@reduxjs/toolkit';
import { persisted } from '../persisted';
import { signedOut } from './session.slice';

const MAX_SAVED_CAFES = 200;

/** `saved` is null until the server has answered once, so that "none" is never a guess. */
const initialState = { saved: null };

const slice = createSlice({
  name: 'favourites',
  initialState,
  reducers: {
    favouritesReceived: (state, { payload: cafes }) => ({ ...state, saved: cafes.slice(0, MAX_SAVED_CAFES) }),
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { favouritesReceived } = slice.actions;
export const favouritesReducer = persisted(slice, { keep: ['saved'] });

export const selectSavedFavourites = (state) => state.favourites.saved;
