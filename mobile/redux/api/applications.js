import { api } from './api';

const decision = (id, verdict, data) => ({
  url: `/admin/applications/${encodeURIComponent(id)}/${verdict}`,
  method: 'POST',
  data,
});

export const { useApplyMutation, usePendingApplicationsQuery, useApproveMutation, useRejectMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      apply: build.mutation({
        query: (data) => ({ url: '/applications', method: 'POST', data }),
        invalidatesTags: ['Me'],
      }),
      pendingApplications: build.query({
        query: () => '/admin/applications',
        transformResponse: ({ applications }) => applications,
        providesTags: ['Applications'],
      }),
      approve: build.mutation({ query: (id) => decision(id, 'approve'), invalidatesTags: ['Applications'] }),
      reject: build.mutation({
        query: ({ id, reason }) => decision(id, 'reject', { reason }),
        invalidatesTags: ['Applications'],
      }),
    }),
  });
