import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { offsetPoint } from '../../../../rules/geo.js';
import { walkRadiusMetres } from '../../../../rules/walk.js';
import { selectOriginKind, selectPosition } from '../../../redux/slices/location.slice';
import { selectView } from '../../../redux/slices/nearby.slice';
import { Text } from '../../Text';
import { themedStyles, useTheme } from '../../themes/theme';
import { isInClearSight, pointsApart } from '../camera';
import { MapDashedLine, MapMarker } from '../canvas/MapCanvas';
import { isNearPin } from '../pins';

const RING_MINUTES = [5, 10, 15];
const SEGMENTS = 96;
/** Rings closer together than this would crowd their labels. */
const READABLE_POINTS = 32;
const LABEL_CLEARANCE_POINTS = 48;

/** Points round the ring, from its northernmost. */
function ringAround(centre, minutes) {
  const metres = walkRadiusMetres(minutes);
  return Array.from({ length: SEGMENTS + 1 }, (_, step) => {
    const angle = (2 * Math.PI * step) / SEGMENTS;
    return offsetPoint(centre, { north: metres * Math.cos(angle), east: metres * Math.sin(angle) });
  });
}

/** As high on the ring as is in sight, and clear of the pins if it can be. */
function labelPlace(places, { camera, frame, pins }) {
  const inSight = places
    .filter((place) => isInClearSight(place, camera, frame))
    .sort((a, b) => b.lat - a.lat);
  const isFree = (place) => !isNearPin(place, pins, { zoom: camera.zoom, points: LABEL_CLEARANCE_POINTS });
  return inSight.find(isFree) ?? inSight[0] ?? places[0];
}

function Ring({ centre, minutes, frame, pins }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const places = useMemo(() => ringAround(centre, minutes), [centre, minutes]);
  const { camera } = useSelector(selectView);
  const label = useMemo(() => labelPlace(places, { camera, frame, pins }), [places, camera, frame, pins]);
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

export function WalkRings({ frame, pins }) {
  const position = useSelector(selectPosition);
  if (!useSelector(selectAreRingsReadable)) return null;
  return RING_MINUTES.map((minutes) => (
    <Ring key={minutes} centre={position} minutes={minutes} frame={frame} pins={pins} />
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
