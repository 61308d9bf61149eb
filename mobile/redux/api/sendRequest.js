import { create as createHttpClient } from 'axios';
import { SECOND } from '../../../rules/time.js';
import { i18n } from '../../config/i18n';
import { SERVER_URL } from '../../config/server';
import { clockCorrected, selectClockOffset } from '../slices/clock.slice';
import { reachabilityChanged } from '../slices/server.slice';
import { selectToken, signedOut } from '../slices/session.slice';

const TIMEOUT_MS = 10 * SECOND;
const OFFLINE = { key: 'offline', isUnreachable: true };

export const http = createHttpClient({ baseURL: SERVER_URL, timeout: TIMEOUT_MS, validateStatus: null });

/** The server read its clock some time between sending and receiving; correct ours only if it lies outside that. */
function correctClock(serverNow, sentAt, { dispatch, getState }) {
  const receivedAt = Date.now();
  const byOurClock = serverNow - selectClockOffset(getState());
  if (byOurClock >= sentAt - SECOND && byOurClock <= receivedAt + SECOND) return;
  dispatch(
    clockCorrected({ offset: Math.round(serverNow - (sentAt + receivedAt) / 2), tickedAt: receivedAt }),
  );
}

function toResult(response) {
  // No answer, or a proxy's or a Wi-Fi sign-in page in place of ours.
  if (!response || (response.status !== 204 && typeof response.data !== 'object')) return { error: OFFLINE };
  if (response.status < 300) return { data: response.data || null };
  const { error: key, ...details } = response.data;
  return { error: { ...details, key, status: response.status, isUnreachable: key === 'unavailable' } };
}

/**
 * RTK Query's base query. `request` is a path or an axios config.
 * An error is { key, message, status, isUnreachable } and whatever else the refusal held.
 */
export async function sendRequest(request, store) {
  const { dispatch, getState, signal } = store;
  const token = selectToken(getState());
  const sentAt = Date.now();
  const response = await http({
    ...(typeof request === 'string' ? { url: request } : request),
    headers: { 'Accept-Language': i18n.language, ...(token && { Authorization: `Bearer ${token}` }) },
    signal,
  }).catch(() => null);

  const result = toResult(response);
  const isReachable = !result.error?.isUnreachable;
  if (!signal.aborted && isReachable !== getState().server.isReachable)
    dispatch(reachabilityChanged(isReachable));
  if (result.data?.now) correctClock(Date.parse(result.data.now), sentAt, store);
  if (result.error?.key === 'signed_out' && token === selectToken(getState())) dispatch(signedOut());
  return result;
}
