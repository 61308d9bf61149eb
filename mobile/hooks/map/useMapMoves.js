import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { cameraOnBox, clampZoom } from '../../components/map/camera';
import { WALKING_ZOOM } from '../../redux/firstCamera';
import { turnOnLocation } from '../../redux/locationAccess';
import { selectFix } from '../../redux/slices/location.slice';

const STREET_ZOOM = 16;
const ZOOM_OUT_STEP = 2;

/** The moves that the user asks for by a button or a search. */
export function useMapMoves(camera, frame) {
  const store = useStore();
  return useMemo(() => {
    const current = () => camera.current() ?? camera.initialCamera;
    return {
      wasLastByUser: camera.isUsersChoice,
      toUser() {
        const fix = selectFix(store.getState());
        if (fix) camera.follow({ lat: fix.lat, lon: fix.lon, zoom: Math.max(current().zoom, WALKING_ZOOM) });
        else store.dispatch(turnOnLocation());
      },
      toPlace({ lat, lon, bounds }) {
        camera.goTo(bounds ? cameraOnBox(bounds, frame) : { lat, lon, zoom: STREET_ZOOM });
      },
      zoomOut: () => camera.goTo({ ...current(), zoom: clampZoom(current().zoom - ZOOM_OUT_STEP) }),
    };
  }, [camera, frame, store]);
}
