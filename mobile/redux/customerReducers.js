import { codesReducer } from './slices/codes.slice';
import { favouritesReducer } from './slices/favourites.slice';
import { pushesReducer } from './slices/pushes.slice';
import { sessionReducer } from './slices/session.slice';

export const customerReducers = {
  session: sessionReducer,
  codes: codesReducer,
  favourites: favouritesReducer,
  pushes: pushesReducer,
};
