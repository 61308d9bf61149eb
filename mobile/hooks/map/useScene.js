import { lruMemoize } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query';
import isDeepEqual from 'fast-deep-equal';
import { useEffect, useMemo } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { buildScene } from '../../components/map/scene';
import { useNearbyQuery } from '../../redux/api/nearby';
import { selectOriginKind } from '../../redux/slices/location.slice';
import {
  hasAnyFilter,
  NO_FILTERS,
  replySaved,
  selectFilters,
  selectSavedReply,
  selectView,
} from '../../redux/slices/nearby.slice';
import { selectIsOffline } from '../../redux/slices/server.slice';
import { useRefreshing } from '../useRefreshing';
import { selectMatchContext } from './useMatchContext';

/** Leaves out the request's progress, each step of which would render the screen. */
const replyOrError = ({ data, error }) => ({ data, error });

/** Most ticks of the clock and many steps leave the scene as it was, and then they cause no render. */
function useSceneOf({ unfiltered, filtered, view, isOffline, refusal }) {
  const sceneIn = useMemo(() => {
    const build = (context) => buildScene({ unfiltered, filtered, view, isOffline, ...context });
    return lruMemoize((context) => ({ ...build(context), isOffline, refusal }), shallowEqual);
  }, [unfiltered, filtered, view, isOffline, refusal]);
  return useSelector((state) => sceneIn(selectMatchContext(state)), isDeepEqual);
}

/**
 * The rows, pins and counts for the settled view. Each view and filter is a query of its own, so a late
 * reply lands where nobody is looking, and `data` holds the last reply until the next is in.
 */
export function useScene() {
  const dispatch = useDispatch();
  const filters = useSelector(selectFilters);
  const view = useSelector(selectView);
  const saved = useSelector(selectSavedReply);
  const isOffline = useSelector(selectIsOffline);
  // Finding or losing the user changes which offers are the nearest.
  const originKind = useSelector(selectOriginKind);

  const options = { ...useRefreshing(), selectFromResult: replyOrError };
  const isFiltered = hasAnyFilter(filters);
  const all = useNearbyQuery(view ? { view, filters: NO_FILTERS, originKind } : skipToken, options);
  const some = useNearbyQuery(view && isFiltered ? { view, filters, originKind } : skipToken, options);

  useEffect(() => {
    if (all.data) dispatch(replySaved(all.data));
  }, [dispatch, all.data]);

  const { error } = isFiltered ? some : all;
  return useSceneOf({
    unfiltered: all.data ?? saved,
    filtered: isFiltered ? some.data : null,
    view,
    isOffline,
    refusal: error?.isUnreachable ? null : error,
  });
}
