import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { buildScene } from '../../components/map/scene';
import { useNearbyQuery } from '../../redux/api/nearby';
import { selectOriginKind } from '../../redux/slices/location.slice';
import {
  hasAnyFilter,
  NO_FILTERS,
  replySaved,
  selectSavedReply,
  selectView,
} from '../../redux/slices/nearby.slice';
import { selectIsOffline } from '../../redux/slices/server.slice';
import { useRefreshing } from '../useRefreshing';
import { useMatchContext } from './useMatchContext';

/**
 * The rows, pins and counts for the settled view. Each view and filter is a query of its own, so a late
 * reply lands where nobody is looking, and `data` holds the last reply until the next is in.
 */
export function useScene() {
  const dispatch = useDispatch();
  const context = useMatchContext();
  const { filters } = context;
  const view = useSelector(selectView);
  const saved = useSelector(selectSavedReply);
  const isOffline = useSelector(selectIsOffline);
  // Finding or losing the user changes which offers are the nearest.
  const originKind = useSelector(selectOriginKind);

  const refreshing = useRefreshing();
  const isFiltered = hasAnyFilter(filters);
  const all = useNearbyQuery(view ? { view, filters: NO_FILTERS, originKind } : skipToken, refreshing);
  const some = useNearbyQuery(view && isFiltered ? { view, filters, originKind } : skipToken, refreshing);

  useEffect(() => {
    if (all.data) dispatch(replySaved(all.data));
  }, [dispatch, all.data]);

  const unfiltered = all.data ?? saved;
  const filtered = isFiltered ? some.data : null;
  const { error } = isFiltered ? some : all;
  return useMemo(
    () => ({
      ...buildScene({ unfiltered, filtered, view, isOffline, ...context }),
      isOffline,
      refusal: error?.isUnreachable ? null : error,
    }),
    [unfiltered, filtered, view, isOffline, context, error],
  );
}
