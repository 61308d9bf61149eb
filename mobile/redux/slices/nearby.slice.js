import { createSlice } from '@reduxjs/toolkit';
import { boxContains } from '../../../rules/geo.js';
import { persisted } from '../persisted';

export const NO_FILTERS = { category: null, payment: null, openNow: false, maxWalk: null, q: '' };

const slice = createSlice({
  name: 'nearby',
  initialState: {
    /** The map as it last came to rest: { camera: { lat, lon, zoom }, box }. */
    view: null,
    // Never saved, so that yesterday's filter cannot hide today's deals.
    filters: NO_FILTERS,
    /** The last unfiltered reply, and so at most 100 offers. */
    saved: null,
  },
  reducers: {
    viewSettled: (state, { payload: view }) => ({ ...state, view }),
    filtersChanged: (state, { payload }) => ({ ...state, filters: { ...state.filters, ...payload } }),
    replySaved(state, { payload: reply }) {
      // A glance out to sea should not cost the user their offline list.
      const isEmptyElsewhere =
        state.saved &&
        reply.total === 0 &&
        !state.saved.cafes.every((cafe) => boxContains(reply.view.box, cafe));
      return isEmptyElsewhere ? state : { ...state, saved: reply };
    },
  },
});

export const { viewSettled, filtersChanged, replySaved } = slice.actions;
export const nearbyReducer = persisted(slice, { keep: ['saved'] });

export const selectView = (state) => state.nearby.view;
export const selectFilters = (state) => state.nearby.filters;
export const selectSavedReply = (state) => state.nearby.saved;

export const hasAnyFilter = (filters) => Object.values(filters).some(Boolean);
