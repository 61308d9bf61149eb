import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { selectKnownOffer, useOfferQuery } from '../redux/api/offers';
import { useRefreshing } from './useRefreshing';

/** { offer, cafe, myCode, error, refetch }, at once from whatever is already known. */
export function useOffer(id) {
  const { currentData, error, refetch } = useOfferQuery(id, useRefreshing());
  const known = useSelector((state) => selectKnownOffer(state, id), shallowEqual);
  return { ...(error?.key !== 'not_found' && known), myCode: currentData?.myCode, error, refetch };
}

/** A steady function from an offer's id to its page. */
export function useOpenOffer() {
  const { navigate } = useNavigation();
  return useCallback((id) => navigate('Offer', { id }), [navigate]);
}
