import { entriesOf, nearestMatching } from '../../components/map/entries';
import { pinHolds } from '../../components/map/pins';
import { useNearestQuery } from '../../redux/api/nearby';
import { useRefreshing } from '../useRefreshing';
import { useMatchContext } from './useMatchContext';

/** A pin's offers: at once those among the list's `rows`, then all, since the list stops at 100. */
export function usePinOffers(pin, rows) {
  const context = useMatchContext();
  const box = pin.bounds ?? [pin.lon, pin.lat, pin.lon, pin.lat];
  const { currentData, error } = useNearestQuery({ box, filters: context.filters }, useRefreshing());
  const known = currentData ? entriesOf(currentData) : rows;
  return {
    entries: nearestMatching(known, context).filter(({ cafe }) => pinHolds(pin, cafe)),
    isPending: !currentData && !error,
  };
}
