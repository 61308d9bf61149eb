import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectFix, selectOriginKind } from '../../../redux/slices/location.slice';
import { selectView } from '../../../redux/slices/nearby.slice';
import { themedStyles } from '../../themes/theme';
import { MapMarker } from '../canvas/MapCanvas';
import { isNearPin } from '../pins';

/** Any nearer to a pin's middle, the dot would hide its number or icon. */
const HIDING_POINTS = 18;

/** A rough position is a wide patch with no centre to trust. On a pin, the dot becomes a collar round it. */
function selectLook(state, pins) {
  const [fix, view] = [selectFix(state), selectView(state)];
  if (selectOriginKind(state) === 'rough') return 'patch';
  const isOnPin = fix && view && isNearPin(fix, pins, { zoom: view.camera.zoom, points: HIDING_POINTS });
  return isOnPin ? 'collar' : 'spot';
}

export function UserDot({ pins }) {
  const styles = useStyles();
  const fix = useSelector(selectFix);
  const look = useSelector((state) => selectLook(state, pins));
  if (!fix) return null;
  return (
    <MapMarker key={look} place={fix} layer={look === 'spot' ? 4 : 1}>
      <View collapsable={false} testID="user-dot" style={[styles.halo, styles[look]]}>
        {look === 'spot' && <View style={styles.dot} />}
      </View>
    </MapMarker>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  halo: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderColor: colors.userDot,
    backgroundColor: colors.userHalo,
  },
  spot: { width: 34, height: 34 },
  collar: { width: 64, height: 64, borderWidth: 3 },
  patch: { width: 96, height: 96, borderWidth: 1 },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.userDot,
  },
}));
