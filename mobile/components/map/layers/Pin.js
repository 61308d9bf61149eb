import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Badge } from '../../Badge';
import { Icon } from '../../Icon';
import { CATEGORY_ICONS } from '../../offers/categoryIcons';
import { Text } from '../../Text';
import { themedStyles } from '../../themes/theme';
import { MapMarker } from '../canvas/MapCanvas';

// Room for the badge and the shadow, which Android would otherwise clip.
const BOX = 60;

function CafeFace({ pin, isChosen }) {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.cafe, isChosen && styles.chosenCafe]}>
        <Icon name={CATEGORY_ICONS[pin.category]} size={isChosen ? 26 : 20} color="onPrimary" />
      </View>
      <Badge count={pin.count} style={[styles.badge, isChosen && styles.chosenBadge]} />
    </>
  );
}

function ClusterFace({ pin, isChosen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={[styles.cluster, isChosen && styles.chosen]}>
        <Text variant="small" weight="bold" color="onPrimary" maxScale={1}>
          {pin.count < 1000 ? pin.count : t('units.thousands', { amount: Math.floor(pin.count / 1000) })}
        </Text>
      </View>
    </View>
  );
}

/** A scene makes its pins afresh, so they are compared by what they hold. */
const isUnchanged = ({ pin: before, ...restBefore }, { pin: after, ...restAfter }) =>
  shallowEqual(before, after) && shallowEqual(restBefore, restAfter);

export const Pin = memo(function Pin({ pin, isChosen, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const Face = pin.cafeId ? CafeFace : ClusterFace;
  const label = t(pin.cafeId ? 'map.cafePin' : 'map.clusterPin', { count: pin.count });
  return (
    <MapMarker
      place={pin}
      label={isChosen ? t('map.chosenPin', { label }) : label}
      look={`${pin.category} ${pin.count} ${isChosen}`}
      layer={isChosen ? 3 : 2}
      onPress={() => onPress(pin)}
    >
      <View collapsable={false} testID="pin" style={styles.box}>
        <Face pin={pin} isChosen={isChosen} />
      </View>
    </MapMarker>
  );
}, isUnchanged);

const useStyles = themedStyles(({ colors, radius, shadow, space }) => {
  const circle = (size) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  });
  const chosen = { borderWidth: 3, borderColor: colors.primary, backgroundColor: colors.white };
  return {
    box: { width: BOX, height: BOX, alignItems: 'center', justifyContent: 'center' },
    cafe: {
      ...circle(38),
      borderWidth: 2,
      borderColor: colors.white,
      backgroundColor: colors.primary,
      ...shadow.soft,
    },
    chosenCafe: { ...circle(50), ...chosen },
    badge: { position: 'absolute', top: space.xs, right: space.xs },
    chosenBadge: { top: 0, right: 0 },
    halo: { ...circle(48), backgroundColor: colors.brandHalo },
    cluster: { ...circle(38), backgroundColor: colors.brand },
    chosen,
  };
});
