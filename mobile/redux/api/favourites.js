import { favouritesReceived } from '../slices/favourites.slice';
import { api } from './api';
import { onReply } from './onReply';

export const { useFavouritesQuery, useSetFavouriteMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    favourites: build.query({
      query: () => '/favourites',
      transformResponse: ({ cafes }) => cafes,
      providesTags: ['Favourites'],
      onQueryStarted: onReply(favouritesReceived),
    }),
    /** Takes { cafe, isFavourite }. The change shows at once, and is taken back if it fails. */
    setFavourite: build.mutation({
      query: ({ cafe, isFavourite }) => ({
        method: isFavourite ? 'PUT' : 'DELETE',
        url: `/favourites/${cafe.id}`,
      }),
      invalidatesTags: ['Favourites'],
      onQueryStarted({ cafe, isFavourite }, { dispatch, queryFulfilled }) {
        const change = (cafes) => [
          ...(isFavourite ? [cafe] : []),
          ...cafes.filter(({ id }) => id !== cafe.id),
        ];
        const patch = dispatch(api.util.updateQueryData('favourites', undefined, change));
        queryFulfilled.catch(patch.undo);
      },
    }),
  }),
});
