import { setupListeners } from '@reduxjs/toolkit/query';
import { persistStore } from 'redux-persist';
import { createStore } from './createStore';
import { watchDevice } from './watchDevice';

export const store = createStore();
export const persistor = persistStore(store);

setupListeners(store.dispatch, watchDevice);
