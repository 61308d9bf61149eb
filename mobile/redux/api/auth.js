import { signedIn, signedOut } from '../slices/session.slice';
import { api } from './api';
import { onReply } from './onReply';

export const {
  useProvidersQuery,
  useMailCodeMutation,
  useSignInWithCodeMutation,
  useSignInWithProviderMutation,
  useSignOutMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    providers: build.query({ query: () => '/auth/providers' }),
    mailCode: build.mutation({ query: (email) => ({ method: 'POST', url: '/auth/email', data: { email } }) }),
    /** Takes { email, code }. */
    signInWithCode: build.mutation({
      query: (data) => ({ method: 'POST', url: '/auth/email/verify', data }),
      onQueryStarted: onReply(signedIn),
    }),
    /** Takes { name, identityToken, nonce }. */
    signInWithProvider: build.mutation({
      query: ({ name, ...data }) => ({ method: 'POST', url: `/auth/${name}`, data }),
      onQueryStarted: onReply(signedIn),
    }),
    signOut: build.mutation({
      query: () => ({ method: 'POST', url: '/auth/sign-out' }),
      // The device forgets the session even when the server cannot be told.
      async onQueryStarted(_, { dispatch, queryFulfilled }) {
        await queryFulfilled.catch(() => null);
        dispatch(signedOut());
      },
    }),
  }),
});
