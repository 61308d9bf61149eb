import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { SECOND } from '../../rules/time.js';
import { checkLocationAccess, turnOnLocation } from '../redux/locationAccess';
import { fixOverdue, fixReceived, selectAccess } from '../redux/slices/location.slice';
import { selectIsForeground } from '../redux/slices/server.slice';
import { watchPosition } from '../services/location';

const FIX_PATIENCE_MS = 8 * SECOND;
const ACCESS_CHECK_MS = 3 * SECOND;

/** The app's one watch on the user's position. It runs only while the app is in front. */
export function useLocationWatch() {
  const dispatch = useDispatch();
  const access = useSelector(selectAccess);
  const isForeground = useSelector(selectIsForeground);
  const hasAsked = useRef(false);

  // Quick settings can turn location on or off without the app ever leaving the front.
  useEffect(() => {
    if (!isForeground) return undefined;
    dispatch(checkLocationAccess());
    const timer = setInterval(() => dispatch(checkLocationAccess()), ACCESS_CHECK_MS);
    return () => clearInterval(timer);
  }, [dispatch, isForeground]);

  useEffect(() => {
    if (access !== 'unasked' || hasAsked.current) return;
    hasAsked.current = true;
    dispatch(turnOnLocation());
  }, [dispatch, access]);

  useEffect(() => {
    if (access !== 'granted' || !isForeground) return undefined;
    const overdue = setTimeout(() => dispatch(fixOverdue()), FIX_PATIENCE_MS);
    const stop = watchPosition((fix) => {
      clearTimeout(overdue);
      dispatch(fixReceived(fix));
    });
    return () => {
      clearTimeout(overdue);
      stop();
    };
  }, [dispatch, access, isForeground]);
}
