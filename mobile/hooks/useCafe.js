import { useSelector } from 'react-redux';
import { compareEquallyNear, isVisible } from '../../rules/offers.js';
import { selectKnownCafe, useCafeQuery } from '../redux/api/offers';
import { selectNow } from '../redux/slices/clock.slice';
import { useRefreshing } from './useRefreshing';

/** { cafe, offers, isWhole, error, refetch }, at once from whatever is already known. */
export function useCafe(id) {
  const { currentData, error, refetch } = useCafeQuery(id, useRefreshing());
  const known = useSelector((state) => selectKnownCafe(state, id));
  const now = useSelector(selectNow);
  const { cafe, offers = [] } = (error?.key !== 'not_found' && (currentData ?? known)) || {};
  return {
    cafe,
    offers: offers.filter((offer) => isVisible(offer, cafe, now)).sort(compareEquallyNear),
    isWhole: Boolean(currentData),
    error,
    refetch,
  };
}
