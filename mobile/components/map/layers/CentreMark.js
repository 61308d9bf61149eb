import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { useSelector } from 'react-redux';
import { placesApi } from '../../../redux/api/places';
import { selectOriginKind } from '../../../redux/slices/location.slice';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { themedStyles } from '../../themes/theme';
import { focusOf } from '../camera';

// Wide enough for a pin's number to show through it.
const CROSSHAIR_SIZE = 40;

const selectCity = placesApi.endpoints.city.select();

/** Without a position: the crosshair that minutes count from, and the credit that the city lookup's licence asks for. */
export function CentreMark({ frame, floor }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFromCentre = useSelector(selectOriginKind) === 'centre';
  const hasLookedUpCity = useSelector((state) => selectCity(state).isSuccess);
  if (!isFromCentre) return null;
  const { x, y } = focusOf(frame);
  return (
    <>
      <View
        testID="crosshair"
        style={[styles.crosshair, { left: x - CROSSHAIR_SIZE / 2, top: y - CROSSHAIR_SIZE / 2 }]}
      >
        <Icon name="crosshairs" size={CROSSHAIR_SIZE} color="userDot" />
      </View>
      {hasLookedUpCity && (
        <Text
          role="link"
          variant="caption"
          color="muted"
          maxScale={1}
          onPress={() => Linking.openURL('https://db-ip.com')}
          style={[styles.credit, { bottom: floor }]}
        >
          {t('map.cityCredit')}
        </Text>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  crosshair: { position: 'absolute', pointerEvents: 'none' },
  // It sits above the map's own credit.
  credit: {
    position: 'absolute',
    left: space.md,
    marginBottom: space.xxl,
    paddingHorizontal: space.xs,
    borderRadius: radius.tag,
    backgroundColor: colors.glass,
  },
}));
