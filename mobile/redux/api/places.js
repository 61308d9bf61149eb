import { serverDescribed } from '../slices/server.slice';
import { api } from './api';

export const placesApi = api.injectEndpoints({
  endpoints: (build) => ({
    basemap: build.query({ query: () => '/basemap' }),
    city: build.query({ query: () => '/geo/city' }),
    /** Takes { q, near }, where `near` is a point or null. */
    geocode: build.query({
      query: ({ q, near }) => ({
        url: '/geocode',
        params: { q, near: near ? `${near.lat},${near.lon}` : undefined },
      }),
    }),
    about: build.query({
      query: () => '/about',
      async onQueryStarted(_, { dispatch, queryFulfilled }) {
        const reply = await queryFulfilled.catch(() => null);
        if (reply) dispatch(serverDescribed(reply.data));
      },
    }),
  }),
});

export const { useAboutQuery, useBasemapQuery, useGeocodeQuery } = placesApi;
