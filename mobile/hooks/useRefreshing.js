import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { SECOND } from '../../rules/time.js';
import { RETRY_MS } from '../config/retry';
import { selectIsOffline } from '../redux/slices/server.slice';

// With a slow reply on top, a change still shows within 30 seconds.
const REFRESH_MS = 20 * SECOND;

/** Query options that keep a screen's data fresh while it shows, and bring it back after an outage. */
export function useRefreshing() {
  const interval = useSelector(selectIsOffline) ? RETRY_MS : REFRESH_MS;
  return { pollingInterval: useIsFocused() ? interval : 0, skipPollingIfUnfocused: true };
}
