import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { distanceText } from '../../../config/format';
import { useRefreshing } from '../../../hooks/useRefreshing';
import { useNearestQuery } from '../../../redux/api/nearby';
import { selectMetresTo, selectOrigin, selectPosition } from '../../../redux/slices/location.slice';
import { selectFilters } from '../../../redux/slices/nearby.slice';
import { Button } from '../../Button';
import { EmptyState } from '../../EmptyState';

/** An empty view, with a way to the nearest deal that the filters let through. */
export function NoDeals({ moves }) {
  const { t } = useTranslation();
  const filters = useSelector(selectFilters);
  // With a position the request reads it by itself, so that walking sends none.
  const near = useSelector((state) => (selectPosition(state) ? null : selectOrigin(state)));
  const { currentData } = useNearestQuery({ filters, near, limit: 1 }, useRefreshing());
  const cafe = currentData?.cafes[0];
  const distance = useSelector((state) => cafe && distanceText(selectMetresTo(state, cafe)));
  return (
    <EmptyState message={t('list.empty')}>
      {cafe && (
        <Button
          icon="map-marker-distance"
          label={t('list.toNearest', { distance })}
          onPress={() => moves.toPlace(cafe)}
        />
      )}
      <Button
        kind="secondary"
        icon="magnify-minus-outline"
        label={t('list.zoomOut')}
        onPress={moves.zoomOut}
      />
    </EmptyState>
  );
}
