import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectFix, selectOriginKind } from '../../../redux/slices/location.slice';
import { themedStyles } from '../../themes/theme';
import { MapMarker } from '../canvas/MapCanvas';

/** A rough position is a wide patch with no centre to trust. */
export function UserDot() {
  const styles = useStyles();
  const fix = useSelector(selectFix);
  const isRough = useSelector(selectOriginKind) === 'rough';
  if (!fix) return null;
  return (
    <MapMarker key={isRough} place={fix} layer={isRough ? 1 : 4}>
      <View collapsable={false} testID="user-dot" style={[styles.halo, isRough && styles.patch]}>
        {!isRough && <View style={styles.dot} />}
      </View>
    </MapMarker>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  halo: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.userHalo,
  },
  patch: { width: 96, height: 96, borderWidth: 1, borderColor: colors.userDot },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.userDot,
  },
}));
