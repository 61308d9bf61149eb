import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { isInClearSight } from '../../components/map/camera';
import { cameraAround, cameraOnCity, WALKING_ZOOM } from '../../redux/firstCamera';
import { selectAccess, selectOriginKind, selectPosition } from '../../redux/slices/location.slice';
import { selectView } from '../../redux/slices/nearby.slice';
import { selectIsOffline } from '../../redux/slices/server.slice';

/** A fix usually comes within this, and saves a jump from the city's centre. */
const FIX_GRACE_MS = 1500;

function useIsAwaitingFix() {
  const access = useSelector(selectAccess);
  const [isGraceOver, setIsGraceOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsGraceOver(true), FIX_GRACE_MS);
    return () => clearTimeout(timer);
  }, []);
  return !isGraceOver && (access === 'checking' || access === 'granted');
}

function selectHasLeftView(state, frame) {
  const [position, view] = [selectPosition(state), selectView(state)];
  return Boolean(position && view) && !isInClearSight(position, view.camera, frame);
}

/**
 * Puts the map on the user, or else on their city, and keeps them in view: until they move it themselves.
 * It stands still while they read the raised list, since a new view would lose their place in it.
 */
export function useFirstView(camera, frame, { isListRaised }) {
  const dispatch = useDispatch();
  const position = useSelector(selectPosition);
  const originKind = useSelector(selectOriginKind);
  const hasLeftView = useSelector((state) => !isListRaised && selectHasLeftView(state, frame));
  const isOffline = useSelector(selectIsOffline);
  const isAwaitingFix = useIsAwaitingFix() && !position;
  /** The kind of origin that the server last helped to frame. */
  const [framedFor, setFramedFor] = useState(null);
  const needsFraming = position ? hasLeftView || framedFor !== originKind : framedFor === null;

  const findCamera = useEffectEvent(async () => {
    const known = camera.current() ?? camera.initialCamera;
    const guess = position
      ? { lat: position.lat, lon: position.lon, zoom: Math.max(known.zoom, WALKING_ZOOM) }
      : known;
    if (!camera.current()) camera.preview(guess);
    const found = await dispatch(position ? cameraAround(position, frame) : cameraOnCity(frame));
    return { found, guess };
  });

  // `isOffline` is here so that a guess made offline is bettered once the server is back.
  useEffect(() => {
    if (isAwaitingFix || !needsFraming || camera.isUsersChoice()) return undefined;
    let isOutdated = false;
    findCamera().then(({ found, guess }) => {
      if (isOutdated || camera.isUsersChoice()) return;
      camera.follow(found ?? guess, { animated: Boolean(camera.current()) });
      if (found) setFramedFor(originKind);
    });
    return () => {
      isOutdated = true;
    };
  }, [camera, isAwaitingFix, needsFraming, hasLeftView, originKind, isOffline]);
}
