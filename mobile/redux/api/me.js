import { signedOut, userChanged } from '../slices/session.slice';
import { api } from './api';
import { onReply } from './onReply';

export const { useMeQuery, useChangeSettingsMutation, useDeleteAccountMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    me: build.query({ query: () => '/me', providesTags: ['Me'], onQueryStarted: onReply(userChanged) }),
    /** Takes { notifyEnabled } or { pushToken }. */
    changeSettings: build.mutation({
      query: (data) => ({ method: 'PATCH', url: '/me', data }),
      onQueryStarted: onReply(userChanged),
    }),
    deleteAccount: build.mutation({
      query: () => ({ method: 'DELETE', url: '/me' }),
      onQueryStarted: onReply(signedOut),
    }),
  }),
});
