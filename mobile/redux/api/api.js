import { createApi } from '@reduxjs/toolkit/query/react';
import { sendRequest } from './sendRequest';

/** Each resource adds its endpoints in a file of its own. */
export const api = createApi({
  baseQuery: sendRequest,
  tagTypes: ['Offers', 'Me', 'Codes', 'Favourites', 'Panel', 'Applications'],
  // What is cached shows at once, and is always checked.
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
