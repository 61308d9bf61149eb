import { useEffect, useEffectEvent, useState } from 'react';
import { wrapLongitude } from '../../../../rules/geo.js';
import { keepLoading } from '../../../services/keepLoading';
import { MAX_ZOOM, MIN_ZOOM } from '../camera';
import { loadMaplibre } from './loadMaplibre.web';

// MapLibre's world is 512 points wide at zoom 0, and ours is 256.
export const toMaplibreCamera = ({ lat, lon, zoom }) => ({ center: [lon, lat], zoom: zoom - 1 });

export const toPlace = ({ lat, lng }) => ({ lat, lon: wrapLongitude(lng) });

export const cameraOf = (map) => ({ ...toPlace(map.getCenter()), zoom: map.getZoom() + 1 });

/**
 * Loads MapLibre after the first paint and puts a map in `container`.
 * Gives { map, Marker } once it stands, or a `problem`: 'notLoaded' for now, or 'cannotDraw' with no WebGL.
 */
export function useMaplibre(container, wantedCamera, label) {
  const [state, setState] = useState({});
  const create = useEffectEvent((maplibre) => {
    const map = new maplibre.Map({
      container: container.current,
      ...toMaplibreCamera(wantedCamera.current),
      minZoom: MIN_ZOOM - 1,
      maxZoom: MAX_ZOOM - 1,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      // A screen under another has no size, which would read as a move.
      trackResize: false,
      locale: { 'Map.Title': label },
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    return map;
  });

  useEffect(() => {
    let map;
    const stopLoading = keepLoading(loadMaplibre, {
      onLoad(maplibre) {
        try {
          map = create(maplibre);
          setState({ map, Marker: maplibre.Marker });
        } catch {
          setState({ problem: 'cannotDraw' });
        }
      },
      onFailure: () => setState({ problem: 'notLoaded' }),
    });
    return () => {
      stopLoading();
      map?.remove();
    };
  }, []);
  return state;
}
