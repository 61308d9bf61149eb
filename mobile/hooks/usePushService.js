import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useChangeSettingsMutation } from '../redux/api/me';
import { pushAccessChecked } from '../redux/slices/pushes.slice';
import { selectIsForeground } from '../redux/slices/server.slice';
import { selectWantsPushes } from '../redux/slices/session.slice';
import { createPushService } from '../services/PushService';
import { useFavourites } from './useFavourites';

async function startPushes(pushService, dispatch) {
  const isAllowed = await pushService.start();
  dispatch(pushAccessChecked(isAllowed));
  const token = isAllowed && (await pushService.deviceToken());
  if (token) await pushService.register(token);
}

/** A tap can launch the app, and then it comes before there is a screen to leave. */
function openOffer(navigation, id) {
  if (navigation.isReady()) return navigation.navigate('Offer', { id });
  const stopWaiting = navigation.addListener('ready', () => {
    stopWaiting();
    navigation.navigate('Offer', { id });
  });
  return undefined;
}

/** The app's one PushService. It asks for permission only once there is a café to hear from. */
export function usePushService(navigation) {
  const dispatch = useDispatch();
  const [changeSettings] = useChangeSettingsMutation();
  const [pushService] = useState(() =>
    createPushService({ sendToken: (pushToken) => changeSettings({ pushToken }) }),
  );
  const wantsPushes = useSelector(selectWantsPushes);
  const isForeground = useSelector(selectIsForeground);
  const followsACafe = useFavourites().cafes?.length > 0;

  useEffect(() => pushService.onOpen((id) => openOffer(navigation, id)), [pushService, navigation]);

  // Also on each return to the app, since permission can change in the phone's settings.
  useEffect(() => {
    if (!wantsPushes) pushService.stop();
    else if (followsACafe && isForeground) startPushes(pushService, dispatch);
  }, [dispatch, pushService, wantsPushes, followsACafe, isForeground]);

  return pushService;
}
