import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoundButton } from '../RoundButton';
import { themedStyles } from '../themes/theme';
import { MapCanvas } from './canvas/MapCanvas';
import { CentreMark } from './layers/CentreMark';
import { Pin } from './layers/Pin';
import { UserDot } from './layers/UserDot';
import { WalkRings } from './layers/WalkRings';

/** The map and all that is drawn on it. */
export function DealsMap({ frame, canvasProps, pins, chosenPin, onPinPress, onPress, onLocate }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.map, { width: frame.width, height: frame.height }]}>
      <MapCanvas label={t('map.label')} frame={frame} onPress={onPress} {...canvasProps}>
        <WalkRings />
        {pins.map((pin) => (
          <Pin key={pin.id} pin={pin} isChosen={pin.id === chosenPin?.id} onPress={onPinPress} />
        ))}
        <UserDot />
      </MapCanvas>
      <CentreMark frame={frame} />
      <RoundButton
        icon="crosshairs-gps"
        label={t('map.locate')}
        onPress={onLocate}
        style={[styles.locate, { bottom: frame.bottom }]}
      />
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  map: { position: 'absolute', top: 0, right: 0 },
  locate: { position: 'absolute', right: space.lg, marginBottom: space.lg },
}));
