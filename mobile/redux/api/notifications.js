import { pushesShown, selectShownPushIds } from '../slices/pushes.slice';
import { selectWantsPushes } from '../slices/session.slice';
import { api } from './api';

const { endpoints } = api.injectEndpoints({
  endpoints: (build) => ({ notifications: build.query({ query: () => '/notifications' }) }),
});

/** Shows those that this device has not shown yet. `notifications` come newest first. */
export const showNewPushes = (pushService, notifications) => async (dispatch, getState) => {
  if (!selectWantsPushes(getState())) return;
  const shownIds = selectShownPushIds(getState());
  const unseen = notifications.filter(({ id }) => !shownIds.includes(id)).reverse();
  if (unseen.length > 0) dispatch(pushesShown(unseen.map(({ id }) => id)));
  for (const notification of unseen) await pushService.show(notification);
};

/** Catches up with what was sent while no socket was open. Resolves to false if the server did not answer. */
export const checkForPushes = (pushService) => async (dispatch, getState) => {
  if (!selectWantsPushes(getState())) return true;
  const request = endpoints.notifications.initiate(undefined, { subscribe: false, forceRefetch: true });
  const { data, isSuccess } = await dispatch(request);
  if (isSuccess) await dispatch(showNewPushes(pushService, data.notifications));
  return isSuccess;
};
