import { shallowEqual, useSelector } from 'react-redux';
import { selectNow } from '../../redux/slices/clock.slice';
import { selectOrigin } from '../../redux/slices/location.slice';
import { selectFilters } from '../../redux/slices/nearby.slice';

const selectMatchContext = (state) => ({
  filters: selectFilters(state),
  origin: selectOrigin(state),
  now: selectNow(state),
});

/** What `nearestMatching` needs to know. */
export const useMatchContext = () => useSelector(selectMatchContext, shallowEqual);
