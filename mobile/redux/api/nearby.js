import { WORLD_BOX } from '../../../rules/geo.js';
import { selectOrigin } from '../slices/location.slice';
import { api } from './api';

/** Filters that are off are left out. The origin is read when the request goes, so that walking sends none. */
function paramsFor({ box, near, filters = {} }, state) {
  const origin = near ?? selectOrigin(state);
  return {
    bbox: box.join(','),
    near: origin ? `${origin.lat},${origin.lon}` : undefined,
    ...Object.fromEntries(Object.entries(filters).filter(([, value]) => value)),
  };
}

export const nearbyApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** The offers and pins of { view, filters } as one reply, which names both. */
    nearby: build.query({
      async queryFn({ view, filters }, { getState }, _, send) {
        const params = paramsFor({ box: view.box, filters }, getState());
        const [offers, pins] = await Promise.all([
          send({ url: '/offers', params }),
          send({ url: '/pins', params: { ...params, zoom: view.camera.zoom } }),
        ]);
        const error = offers.error ?? pins.error;
        return error ? { error } : { data: { ...pins.data, ...offers.data, view, filters } };
      },
      providesTags: ['Offers'],
    }),

    /** The nearest `limit` offers in `box`, or anywhere. */
    nearest: build.query({
      queryFn: ({ box = WORLD_BOX, limit, ...query }, { getState }, _, send) =>
        send({ url: '/offers', params: { ...paramsFor({ box, ...query }, getState()), limit } }),
      providesTags: ['Offers'],
    }),
  }),
});

export const { useNearbyQuery, useNearestQuery } = nearbyApi;
