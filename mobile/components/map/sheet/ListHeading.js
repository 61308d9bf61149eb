import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { errorText } from '../../../config/errorText';
import { selectOriginKind } from '../../../redux/slices/location.slice';
import { filtersChanged, NO_FILTERS, selectFilters } from '../../../redux/slices/nearby.slice';
import { selectIsDemo } from '../../../redux/slices/server.slice';
import { Notice } from '../../Notice';
import { OfflineTag } from '../../OfflineTag';
import { Tag } from '../../Tag';
import { Text } from '../../Text';
import { themedStyles } from '../../themes/theme';
import { Wrap } from '../../Wrap';
import { filterLabels } from '../controls/filterLabels';
import { countText } from '../countText';

// The heading stays in sight, so it must leave the rows some room.
const MAX_SCALE = 1.3;

function titleOf(scene, t) {
  const { rows, total, isExact, isOffline } = scene;
  if (rows.length === 0 && total === 0) return t('list.title');
  if (isOffline) return t('list.saved', { count: rows.length });
  if (isExact && total > rows.length) return t('list.nearestOf', { shown: rows.length, total });
  return t('list.nearby', { count: total, amount: countText(total, scene) });
}

function ActiveFilters() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const labels = filterLabels(useSelector(selectFilters));
  if (labels.length === 0) return null;
  return (
    <Notice
      tone="neutral"
      icon="filter-outline"
      message={labels.join(' · ')}
      maxScale={MAX_SCALE}
      actionLabel={t('filters.clearShort')}
      onAction={() => dispatch(filtersChanged(NO_FILTERS))}
    />
  );
}

export function ListHeading({ scene }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const originKind = useSelector(selectOriginKind);
  const isDemo = useSelector(selectIsDemo);
  return (
    <View style={styles.heading}>
      <Wrap style={styles.line}>
        <Wrap style={styles.title}>
          <Text role="heading" aria-live="polite" variant="heading" maxScale={MAX_SCALE}>
            {titleOf(scene, t)}
          </Text>
          {isDemo && <Tag label={t('common.demo')} maxScale={MAX_SCALE} />}
          <OfflineTag since={scene.answeredAt} maxScale={MAX_SCALE} />
        </Wrap>
        <Text variant="caption" color="muted" maxScale={MAX_SCALE}>
          {t(`list.order.${originKind}`)}
        </Text>
      </Wrap>
      <ActiveFilters />
      {scene.refusal && <Notice tone="danger" maxScale={MAX_SCALE} message={errorText(scene.refusal)} />}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  heading: { gap: space.xs, paddingHorizontal: space.lg },
  line: { justifyContent: 'space-between', rowGap: 0 },
  title: { flexShrink: 1, rowGap: space.xxs },
}));
