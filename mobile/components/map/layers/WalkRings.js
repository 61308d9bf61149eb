import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { distanceMetres, offsetPoint } from '../../../../rules/geo.js';
import { walkRadiusMetres } from '../../../../rules/walk.js';
import { selectOriginKind, selectPosition } from '../../../redux/slices/location.slice';
import { selectView } from '../../../redux/slices/nearby.slice';
import { Text } from '../../Text';
import { themedStyles, useTheme } from '../../themes/theme';
import { isInClearSight, pointsApart } from '../camera';
import { MapDashedLine, MapMarker } from '../canvas/MapCanvas';

const RING_MINUTES = [5, 10, 15];
const SEGMENTS = 96;
/** Rings closer together than this would crowd their labels. */
const READABLE_POINTS = 32;

/** Points round the ring, from its northernmost. */
function ringAround(centre, minutes) {
  const metres = walkRadiusMetres(minutes);
  return Array.from({ length: SEGMENTS + 1 }, (_, step) => {
    const angle = (2 * Math.PI * step) / SEGMENTS;
    return offsetPoint(centre, { north: metres * Math.cos(angle), east: metres * Math.sin(angle) });
  });
}

/** At the ring's top, or where that is out of sight, on the part of it that is nearest the map's middle. */
function labelPlace(places, camera, frame) {
  if (isInClearSight(places[0], camera, frame)) return places[0];
  const inSight = places.filter((place) => isInClearSight(place, camera, frame));
  return inSight.sort((a, b) => distanceMetres(a, camera) - distanceMetres(b, camera))[0] ?? places[0];
}

function Ring({ centre, minutes, frame }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const places = useMemo(() => ringAround(centre, minutes), [centre, minutes]);
  const { camera } = useSelector(selectView);
  const label = useMemo(() => labelPlace(places, camera, frame), [places, camera, frame]);
  return (
    <>
      <MapDashedLine places={places} color={colors.ring} />
      <MapMarker place={label} layer={1}>
        <View collapsable={false} testID="ring-label" style={styles.label}>
          <Text variant="caption" weight="medium" color="ring" maxScale={1}>
            {t('units.min', { amount: minutes })}
          </Text>
        </View>
      </MapMarker>
    </>
  );
}

function selectAreRingsReadable(state) {
  const [position, view] = [selectPosition(state), selectView(state)];
  if (!view || selectOriginKind(state) !== 'exact') return false;
  const firstRing = offsetPoint(position, { north: walkRadiusMetres(RING_MINUTES[0]) });
  return pointsApart(position, firstRing, view.camera.zoom).y >= READABLE_POINTS;
}

export function WalkRings({ frame }) {
  const position = useSelector(selectPosition);
  if (!useSelector(selectAreRingsReadable)) return null;
  return RING_MINUTES.map((minutes) => (
    <Ring key={minutes} centre={position} minutes={minutes} frame={frame} />
  ));
}

const useStyles = themedStyles(({ colors, radius }) => ({
  label: {
    width: 48,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tag,
    backgroundColor: colors.surface,
  },
}));
