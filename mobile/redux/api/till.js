import { api } from './api';

const withValue = (url) => ({
  query: (value) => ({ url, method: 'POST', data: { value } }),
  transformResponse: ({ code }) => code,
});

export const { useLookUpCodeMutation, useRedeemCodeMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    lookUpCode: build.mutation(withValue('/codes/lookup')),
    redeemCode: build.mutation({ ...withValue('/codes/redeem'), invalidatesTags: ['Panel'] }),
  }),
});
