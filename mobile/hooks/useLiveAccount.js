import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { api } from '../redux/api/api';
import { useCodesQuery } from '../redux/api/codes';
import { useMeQuery } from '../redux/api/me';
import { checkForPushes, showNewPushes } from '../redux/api/notifications';
import { selectIsForeground } from '../redux/slices/server.slice';
import { selectToken } from '../redux/slices/session.slice';
import { useSignedInModule } from './useSignedInModule';

const loadSocket = () => import('../config/socket');

/** Keeps the account, its codes and its pushes current over the socket, while the app is in front. */
export function useLiveAccount(pushService) {
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  const isForeground = useSelector(selectIsForeground);
  const openSocket = useSignedInModule(loadSocket)?.openSocket;
  useMeQuery(undefined, { skip: !token });
  useCodesQuery(undefined, { skip: !token });

  useEffect(() => {
    if (!token || !isForeground || !openSocket) return undefined;
    return openSocket(token, {
      // Each connection begins with this, so a dropped one misses nothing.
      onChanged() {
        dispatch(api.util.invalidateTags(['Me', 'Codes', 'Offers']));
        dispatch(checkForPushes(pushService));
      },
      onPush(notification) {
        dispatch(api.util.invalidateTags(['Offers']));
        dispatch(showNewPushes(pushService, [notification]));
      },
    });
  }, [dispatch, token, isForeground, openSocket, pushService]);
}
