import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useSteadyRows } from '../../../hooks/map/useSteadyRows';
import { useOpenOffer } from '../../../hooks/useOffer';
import { useTabBarClearance } from '../../../navigation/TabBar';
import { selectFilters, selectView } from '../../../redux/slices/nearby.slice';
import { EmptyState } from '../../EmptyState';
import { OfferRow, OfferRowSkeleton } from '../../offers/OfferRow';
import { themedStyles } from '../../themes/theme';
import { ListHeading } from './ListHeading';
import { NoDeals } from './NoDeals';
import { WindowedList } from './WindowedList';

const keyOf = ({ offer }) => offer.id;

/** What follows the rows. "No deals" is said only when it is known. */
function ListEnd({ scene, moves }) {
  const { t } = useTranslation();
  const isEmpty = scene.rows.length === 0;
  if (scene.isOffline)
    return isEmpty && <EmptyState message={t('list.nothingSaved')} detail={t('list.willRetry')} />;
  if (scene.isExact && isEmpty && scene.total === 0) return <NoDeals moves={moves} />;
  if (scene.refusal || (scene.isExact && !isEmpty)) return null;
  return (isEmpty ? [1, 2, 3] : [1]).map((key) => <OfferRowSkeleton key={key} />);
}

/** The heading and the rows. In a sheet, `renderScrollComponent` is the sheet's own scroller. */
export function OfferList({ scene, moves, renderScrollComponent, style, ...rest }) {
  const styles = useStyles();
  const list = useRef(null);
  const openOffer = useOpenOffer();
  const paddingBottom = useTabBarClearance();
  const filters = useSelector(selectFilters);
  const camera = useSelector((state) => selectView(state)?.camera);
  const { rows, touchProps, onScroll } = useSteadyRows(scene.rows, filters);

  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [filters, camera]);

  const renderRow = useCallback(
    ({ item }) => <OfferRow offer={item.offer} cafe={item.cafe} onOpen={openOffer} style={styles.inset} />,
    [openOffer, styles],
  );

  return (
    <View testID="offer-list" style={[styles.list, style]} {...touchProps} {...rest}>
      <ListHeading scene={scene} />
      <WindowedList
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderRow}
        renderScrollComponent={renderScrollComponent}
        onScroll={onScroll}
        ListFooterComponent={
          <View style={[styles.inset, { paddingBottom }]}>
            <ListEnd scene={scene} moves={moves} />
          </View>
        }
      />
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  list: { flex: 1 },
  inset: { marginHorizontal: space.lg },
}));
