import { codesReceived } from '../slices/codes.slice';
import { api } from './api';
import { onReply } from './onReply';

const keepCode = onReply(({ code }) => codesReceived([code]));

export const { useCodesQuery, useClaimMutation, useCancelCodeMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    codes: build.query({
      query: () => '/codes',
      providesTags: ['Codes'],
      onQueryStarted: onReply(({ codes }) => codesReceived(codes)),
    }),
    claim: build.mutation({
      // A code that is held already is as good as a new one: it is what a retry finds after a lost reply.
      async queryFn(offerId, store, options, send) {
        const result = await send({ method: 'POST', url: `/offers/${encodeURIComponent(offerId)}/claim` });
        return result.error?.key === 'already_holding' ? { data: { code: result.error.code } } : result;
      },
      invalidatesTags: ['Offers', 'Codes'],
      onQueryStarted: keepCode,
    }),
    cancelCode: build.mutation({
      query: (id) => ({ method: 'POST', url: `/codes/${id}/cancel` }),
      invalidatesTags: ['Offers', 'Codes'],
      onQueryStarted: keepCode,
    }),
  }),
});
