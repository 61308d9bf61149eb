import { useRef, useState } from 'react';
import { readCodeValue } from '../../../rules/codes.js';
import { SECOND } from '../../../rules/time.js';
import { useLookUpCodeMutation, useRedeemCodeMutation } from '../../redux/api/till';

/** A QR counts as shown anew once the camera has missed it for this long. */
export const OUT_OF_SIGHT_MS = 3 * SECOND;

const READY = { step: 'ready' };

/** One customer at a time. `step` goes ready, checking, found, redeeming, and ends as redeemed or refused. */
export function useTill() {
  const [lookUpCode] = useLookUpCodeMutation();
  const [redeemCode] = useRedeemCodeMutation();
  const [state, setState] = useState(READY);
  // The camera calls many times a second, and in a browser keeps the first callback that it got.
  const isServing = useRef(false);
  const lastQr = useRef(null);

  async function check(text) {
    isServing.current = true;
    const value = readCodeValue(text);
    // What another app's QR holds stays on the phone.
    if (!value) return setState({ step: 'refused', error: { key: 'not_found' } });
    setState({ step: 'checking' });
    const { data: code, error } = await lookUpCode(value);
    return setState(error ? { step: 'refused', error, value } : { step: 'found', code });
  }

  function sawQr(text) {
    const seenAt = Date.now();
    const isStillInSight = lastQr.current?.text === text && seenAt - lastQr.current.seenAt < OUT_OF_SIGHT_MS;
    if (isStillInSight || !isServing.current) lastQr.current = { text, seenAt };
    if (!isStillInSight && !isServing.current) check(text);
  }

  async function redeem() {
    const { code } = state;
    setState({ step: 'redeeming', code });
    const { error } = await redeemCode(code.value);
    if (!error) setState({ step: 'redeemed', code });
    else setState({ step: error.isUnreachable ? 'found' : 'refused', code, error });
  }

  function next() {
    isServing.current = false;
    setState(READY);
  }

  return { ...state, check, sawQr, redeem, next };
}
