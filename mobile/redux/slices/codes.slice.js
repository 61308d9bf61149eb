import { createSlice } from '@reduxjs/toolkit';
import { codeStatusAt } from '../../../rules/codes.js';
import { toMillis } from '../../../rules/time.js';
import { persisted } from '../persisted';
import { selectNow } from './clock.slice';
import { signedOut } from './session.slice';

const MAX_SAVED_CLOSED_CODES = 20;

const initialState = { saved: [] };

const isOpen = (code) => code.status === 'open';

const slice = createSlice({
  name: 'codes',
  initialState,
  reducers: {
    /** Replies can overtake each other, so one never removes a code, nor opens a closed one. */
    codesReceived(state, { payload: received }) {
      const byId = new Map(state.saved.map((code) => [code.id, code]));
      for (const code of received) {
        if (!byId.has(code.id) || !isOpen(code)) byId.set(code.id, code);
      }
      const codes = [...byId.values()].sort((a, b) => toMillis(b.createdAt) - toMillis(a.createdAt));
      const closed = codes.filter((code) => !isOpen(code));
      state.saved = [...codes.filter(isOpen), ...closed.slice(0, MAX_SAVED_CLOSED_CODES)];
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { codesReceived } = slice.actions;
export const codesReducer = persisted(slice, { keep: ['saved'] });

/** What shows offline: every open code, then the newest of the rest. */
export const selectSavedCodes = (state) => state.codes.saved;

export const selectCodeStatus = (state, code) => codeStatusAt(code, selectNow(state));

export const selectOpenCodeCount = (state) =>
  selectSavedCodes(state).filter((code) => selectCodeStatus(state, code) === 'open').length;

export const selectLatestCode = (state, offerId) =>
  selectSavedCodes(state).find((code) => code.offerId === offerId);
