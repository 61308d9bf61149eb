import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { MapCanvas, MapMarker } from '../map/canvas/MapCanvas';
import { themedStyles } from '../themes/theme';

const HEIGHT = 240;

/** Close enough to tell one door from the next. */
export const closeUpOf = ({ lat, lon }) => ({ lat, lon, zoom: 17 });

/** A small map with one café's `pin`, if it has one yet. Children float over it; other props are the canvas's. */
export function PinMap({ pin, children, ...canvas }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const frame = useMemo(() => ({ width, height: HEIGHT, top: 0, bottom: 0 }), [width]);
  return (
    <View
      testID="pin-map"
      style={styles.map}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && canvas.initialCamera && (
        <MapCanvas label={t('application.map')} frame={frame} {...canvas}>
          {pin && (
            <MapMarker place={pin} label={t('application.pin')}>
              <View testID="cafe-pin" collapsable={false} style={styles.pin}>
                <Icon name="coffee" color="onPrimary" />
              </View>
            </MapMarker>
          )}
        </MapCanvas>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size }) => ({
  map: { height: HEIGHT, borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.map.land },
  pin: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.primary,
  },
}));
