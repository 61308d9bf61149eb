import { api } from './api';

const NO_PLAN = { active: false, expiresAt: null, productId: null };

const GIVES_SUBSCRIPTION = {
  transformResponse: ({ subscription }) => subscription ?? NO_PLAN,
  invalidatesTags: ['Me'],
};

export const subscriptionApi = api.injectEndpoints({
  endpoints: (build) => ({
    plan: build.query({ query: () => '/plan' }),
    recordPurchase: build.mutation({
      query: (receipt) => ({ url: '/subscription', method: 'POST', data: { receipt } }),
      ...GIVES_SUBSCRIPTION,
    }),
    recheckSubscription: build.mutation({ query: () => '/me', ...GIVES_SUBSCRIPTION }),
  }),
});
