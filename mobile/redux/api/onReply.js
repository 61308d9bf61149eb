import { selectToken } from '../slices/session.slice';

/** For `onQueryStarted`: dispatches `toAction(reply)` on success, unless the session has changed meanwhile. */
export const onReply =
  (toAction) =>
  async (_, { dispatch, getState, queryFulfilled }) => {
    const token = selectToken(getState());
    const reply = await queryFulfilled.catch(() => null);
    if (reply && token === selectToken(getState())) dispatch(toAction(reply.data));
  };
