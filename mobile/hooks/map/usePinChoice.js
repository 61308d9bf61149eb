import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { cameraOnBox, clampZoom, cornersOf, MAX_ZOOM, zoomToPart } from '../../components/map/camera';
import { pinHolds } from '../../components/map/pins';
import { useOpenOffer } from '../useOffer';

const canZoomingPart = (cluster, zoom) =>
  zoom < MAX_ZOOM && zoomToPart(cornersOf(cluster.bounds)) <= MAX_ZOOM;

/** What a tap on a pin does: opens its one offer, zooms in on a cluster, or raises its cards as `chosenPin`. */
export function usePinChoice({ scene, camera, frame }) {
  const openOffer = useOpenOffer();
  const [chosenPin, setChosenPin] = useState(null);
  // Read through a ref, so that a new scene does not render every pin again.
  const latestScene = useRef(scene);
  useLayoutEffect(() => {
    latestScene.current = scene;
  });

  const choosePin = useCallback(
    (pin) => {
      const { rows, isOffline } = latestScene.current;
      const { zoom } = camera.current() ?? camera.initialCamera;
      const isOneOffer = pin.cafeId && pin.count === 1;
      const offerId = isOneOffer && (pin.offerId ?? rows.find(({ cafe }) => pinHolds(pin, cafe))?.offer.id);
      // Offline, no reply would come to part it.
      const zoomsIn = !pin.cafeId && !isOffline && canZoomingPart(pin, zoom);
      setChosenPin(offerId || zoomsIn ? null : pin);
      if (offerId) openOffer(offerId);
      if (zoomsIn) {
        const fitting = cameraOnBox(pin.bounds, frame);
        camera.goTo({ ...fitting, zoom: clampZoom(Math.max(fitting.zoom, zoom + 1)) });
      }
    },
    [camera, frame, openOffer],
  );

  return { chosenPin, choosePin, dropPin: useCallback(() => setChosenPin(null), []) };
}
