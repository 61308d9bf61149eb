import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoundButton } from '../RoundButton';
import { themedStyles } from '../themes/theme';
import { MapCanvas } from './canvas/MapCanvas';
import { CentreMark } from './layers/CentreMark';
import { Pin } from './layers/Pin';
import { UserDot } from './layers/UserDot';
import { WalkRings } from './layers/WalkRings';

/** The map and all that is drawn on it. Its button and credits stand `floor` points above its foot. */
export function DealsMap({ frame, floor, canvasProps, pins, chosenPin, onPinPress, onPress, onLocate }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.map, { width: frame.width, height: frame.height }]}>
      <MapCanvas label={t('map.label')} frame={frame} floor={floor} onPress={onPress} {...canvasProps}>
        <WalkRings frame={frame} pins={pins} />
        {pins.map((pin) => (
          <Pin key={pin.id} pin={pin} isChosen={pin.id === chosenPin?.id} onPress={onPinPress} />
        ))}
        <UserDot pins={pins} />
      </MapCanvas>
      {frame.top > 0 && <View style={[styles.haze, { height: frame.top }]} />}
      <CentreMark frame={frame} floor={floor} />
      <RoundButton
        icon="crosshairs-gps"
        label={t('map.locate')}
        onPress={onLocate}
        style={[styles.locate, { bottom: floor }]}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  map: { position: 'absolute', top: 0, right: 0 },
  // Pins that slide under the search box and the chips would otherwise read as part of them.
  haze: {
    marginTop: -space.sm,
    backgroundColor: colors.map.haze,
    boxShadow: `0 0 ${space.md}px ${space.sm}px ${colors.map.haze}`,
    pointerEvents: 'none',
  },
  locate: { position: 'absolute', right: space.lg, marginBottom: space.lg },
}));
