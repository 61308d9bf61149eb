import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { turnOnLocation } from '../../../redux/locationAccess';
import { selectAccess, selectOriginKind } from '../../../redux/slices/location.slice';
import { Notice } from '../../Notice';
import { themedStyles } from '../../themes/theme';

/** On a shorter window, larger text would cover the whole map. */
const ROOMY_FROM_HEIGHT = 700;

const ASKING = { icon: 'map-marker-off', message: 'location.ask', action: 'location.turnOn' };

const BANNERS = {
  unasked: ASKING,
  denied: ASKING,
  blocked: { ...ASKING, action: 'location.settings' },
  servicesOff: { ...ASKING, message: 'location.servicesOff', action: 'location.settings' },
  noFix: { icon: 'crosshairs-question', message: 'location.noFix' },
  rough: { icon: 'map-marker-radius', message: 'location.rough' },
};

function selectLocationState(state) {
  if (selectAccess(state) !== 'granted') return selectAccess(state);
  return state.location.isFixOverdue ? 'noFix' : selectOriginKind(state);
}

/** Says why the minutes are not exact, and what to do about it. It never blocks the map. */
export function LocationBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const banner = BANNERS[useSelector(selectLocationState)];
  const maxScale = useWindowDimensions().height < ROOMY_FROM_HEIGHT ? 1 : 1.3;
  if (!banner) return null;
  const action = banner.action && {
    actionLabel: t(banner.action),
    onAction: () => dispatch(turnOnLocation()),
  };
  return (
    <Notice
      icon={banner.icon}
      message={t(banner.message)}
      maxScale={maxScale}
      style={styles.banner}
      {...action}
    />
  );
}

const useStyles = themedStyles(({ space }) => ({
  banner: { marginHorizontal: space.lg, marginBottom: space.sm },
}));
