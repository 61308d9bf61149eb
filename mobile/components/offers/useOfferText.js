import { lruMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { selectNow } from '../../redux/slices/clock.slice';
import { selectOrigin } from '../../redux/slices/location.slice';
import { selectOfferText } from './offerText';

const isSameTimeAndPlace = (a, b) => selectNow(a) === selectNow(b) && selectOrigin(a) === selectOrigin(b);

/** A row's words are costly to put together, so only the clock or a move does it again, not every action. */
export function useOfferText(offer, cafe) {
  const selectText = useMemo(
    () => lruMemoize((state) => selectOfferText(state, offer, cafe), isSameTimeAndPlace),
    [offer, cafe],
  );
  return useSelector(selectText, shallowEqual);
}
