import { sessionReducer } from './slices/session.slice';

export const customerReducers = { session: sessionReducer };
