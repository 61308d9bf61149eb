import { createSelector } from '@reduxjs/toolkit';
import { selectSavedReply } from '../slices/nearby.slice';
import { api } from './api';

export const { useOfferQuery, useCafeQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    offer: build.query({ query: (id) => `/offers/${encodeURIComponent(id)}`, providesTags: ['Offers'] }),
    cafe: build.query({ query: (id) => `/cafes/${encodeURIComponent(id)}`, providesTags: ['Offers'] }),
  }),
});

/** Every dated reply at hand, newest first, as { offers, cafes }. */
const selectKnownReplies = createSelector(
  [(state) => state.api.queries, selectSavedReply],
  (queries, saved) =>
    [...Object.values(queries).map((query) => query.data), saved]
      .filter((reply) => reply?.now && (reply.cafes || reply.cafe))
      .sort((a, b) => Date.parse(b.now) - Date.parse(a.now))
      .map(({ offers, offer, cafes, cafe }) => ({
        offers: offers ?? [offer ?? []].flat(),
        cafes: cafes ?? [cafe],
      })),
);

/** { offer, cafe } from any reply at hand, so that a page never waits for what the map already showed. */
export function selectKnownOffer(state, id) {
  for (const { offers, cafes } of selectKnownReplies(state)) {
    const offer = offers.find((candidate) => candidate.id === id);
    if (offer) return { offer, cafe: cafes.find((cafe) => cafe.id === offer.cafeId) };
  }
  return null;
}

/** { cafe, offers } in the same way. The offers may be only some of the café's. */
export const selectKnownCafe = createSelector([selectKnownReplies, (state, id) => id], (replies, id) => {
  const cafe = replies.flatMap((reply) => reply.cafes).find((candidate) => candidate.id === id);
  const newestLast = replies
    .flatMap((reply) => reply.offers.filter((offer) => offer.cafeId === id))
    .reverse();
  return cafe ? { cafe, offers: [...new Map(newestLast.map((offer) => [offer.id, offer])).values()] } : null;
});
