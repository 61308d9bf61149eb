import { useEffect, useEffectEvent } from 'react';
import { useSelector, useStore } from 'react-redux';
import { distanceMetres } from '../../../rules/geo.js';
import { isSameCamera, zoomToShowCircle } from '../../components/map/camera';
import { selectOrigin } from '../../redux/slices/location.slice';
import { hasAnyFilter, selectFilters } from '../../redux/slices/nearby.slice';

/**
 * A filter can leave only a deal in a corner of the view, with a nearer one just past its edge.
 * So a map that the user has not moved widens until it holds everything as near as the first row.
 */
export function useNearestInSight(camera, frame, { rows: [nearest], isExact }) {
  const store = useStore();
  const filters = useSelector(selectFilters);
  const hasMatch = hasAnyFilter(filters) && isExact && Boolean(nearest);

  const widen = useEffectEvent(() => {
    const current = camera.current();
    if (camera.isUsersChoice()) return;
    const origin = selectOrigin(store.getState());
    const circle = { centre: origin, metres: distanceMetres(origin, nearest.cafe) };
    const wider = { ...current, zoom: Math.min(current.zoom, zoomToShowCircle(current, circle, frame)) };
    if (!isSameCamera(wider, current)) camera.follow(wider);
  });

  useEffect(() => {
    if (hasMatch) widen();
  }, [filters, hasMatch]);
}
