import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { SECOND } from '../../rules/time.js';
import { selectClockOffset, ticked } from '../redux/slices/clock.slice';
import { selectIsForeground } from '../redux/slices/server.slice';

const TICK_MS = 5 * SECOND;

/** Moves `selectNow` on. Ticks fall on the server's round seconds, which is when offers end and cafés close. */
export function useClockTicks() {
  const dispatch = useDispatch();
  const isForeground = useSelector(selectIsForeground);
  const offset = useSelector(selectClockOffset);
  useEffect(() => {
    if (!isForeground) return undefined;
    let timer;
    const tick = () => {
      dispatch(ticked(Date.now()));
      timer = setTimeout(tick, TICK_MS - ((Date.now() + offset) % TICK_MS));
    };
    tick();
    return () => clearTimeout(timer);
  }, [dispatch, isForeground, offset]);
}
