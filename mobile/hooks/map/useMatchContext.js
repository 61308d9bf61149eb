import { shallowEqual, useSelector } from 'react-redux';
import { selectNow } from '../../redux/slices/clock.slice';
import { selectOrigin } from '../../redux/slices/location.slice';
import { selectFilters } from '../../redux/slices/nearby.slice';

/** What `nearestMatching` needs to know. */
export const selectMatchContext = (state) => ({
  filters: selectFilters(state),
  origin: selectOrigin(state),
  now: selectNow(state),
});

const alwaysEqual = () => true;

/** While `isPaused`, it keeps its last value, and so no tick of the clock and no step causes a render. */
export const useMatchContext = ({ isPaused } = {}) =>
  useSelector(selectMatchContext, isPaused ? alwaysEqual : shallowEqual);
