import { toIso } from '../../../rules/time.js';
import { api } from './api';

const offerPath = (id) => `/offers/${encodeURIComponent(id)}`;

const hasEnded = (offer) => offer.status === 'ended';

// A refusal refreshes these too, since it often means that the screen was out of date.
const CHANGES_OFFERS = { invalidatesTags: ['Panel', 'Offers'] };

export const {
  usePanelOffersQuery,
  useSaveOfferMutation,
  useStepOfferMutation,
  useEditCafeMutation,
  useReportsQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    panelOffers: build.query({
      query: () => '/panel/offers',
      transformResponse: ({ offers }) => offers.sort((a, b) => hasEnded(a) - hasEnded(b)),
      providesTags: ['Panel'],
    }),
    /** Takes what the editor's schema gives, with an `id` if the offer exists, or else a `draftId` for it. */
    saveOffer: build.mutation({
      query({ id, draftId, ...offer }) {
        const data = { ...offer, startsAt: toIso(offer.startsAt), endsAt: toIso(offer.endsAt) };
        return id
          ? { url: offerPath(id), method: 'PATCH', data }
          : { url: '/offers', method: 'POST', data: { ...data, draftId } };
      },
      transformResponse: ({ offer }) => offer,
      ...CHANGES_OFFERS,
    }),
    /** `step` is publish, pause, end or delete. */
    stepOffer: build.mutation({
      query: ({ id, step }) =>
        step === 'delete'
          ? { url: offerPath(id), method: 'DELETE' }
          : { url: `${offerPath(id)}/${step}`, method: 'POST' },
      ...CHANGES_OFFERS,
    }),
    editCafe: build.mutation({
      query: ({ id, ...data }) => ({ url: `/cafes/${encodeURIComponent(id)}`, method: 'PATCH', data }),
      invalidatesTags: ['Me', 'Offers'],
    }),
    reports: build.query({
      query: () => '/reports',
      transformResponse: ({ offers }) => offers,
      providesTags: ['Panel'],
    }),
  }),
});
