import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, REGISTER, REHYDRATE } from 'redux-persist';
import { api } from './api/api';
import { customerReducers } from './customerReducers';
import { clockReducer } from './slices/clock.slice';
import { locationReducer } from './slices/location.slice';
import { nearbyReducer } from './slices/nearby.slice';
import { serverReducer } from './slices/server.slice';
import { signedOut } from './slices/session.slice';

export function createStore() {
  const listeners = createListenerMiddleware();
  listeners.startListening({
    actionCreator: signedOut,
    effect: (action, { dispatch }) => dispatch(api.util.resetApiState()),
  });

  return configureStore({
    reducer: {
      [api.reducerPath]: api.reducer,
      clock: clockReducer,
      location: locationReducer,
      nearby: nearbyReducer,
      server: serverReducer,
      ...customerReducers,
    },
    middleware: (defaults) =>
      defaults({ serializableCheck: { ignoredActions: [FLUSH, PERSIST, REGISTER, REHYDRATE] } })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
}
