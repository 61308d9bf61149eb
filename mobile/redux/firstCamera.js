import { distanceMetres } from '../../rules/geo.js';
import { zoomToPart, zoomToShow } from '../components/map/camera';
import { nearbyApi } from './api/nearby';
import { placesApi } from './api/places';
import { selectSavedReply } from './slices/nearby.slice';

const DEALS_TO_SHOW = { limit: 10, filters: { maxWalk: 20 } };
/** The first holds the five-minute ring. The second is as close as crowded cafés may bring it. */
const [USUAL_ZOOM, CLOSEST_ZOOM] = [15.75, 17];
const SAME_CITY_METRES = 30_000;

/** For a first view with no deals to fit. */
export const WALKING_ZOOM = 15;
const CITY_ZOOM = 12;

const ask = (endpoint, query) => endpoint.initiate(query, { subscribe: false, forceRefetch: true });

/** Close enough to tell the cafés apart, unless it must be wider to hold them all. */
function zoomForDeals(centre, cafes, frame) {
  const wanted = Math.min(CLOSEST_ZOOM, Math.max(USUAL_ZOOM, zoomToPart(cafes)));
  return Math.min(wanted, zoomToShow(centre, cafes, frame));
}

/** Resolves to a camera on this place that holds its nearest deals, or to null with no answer. */
export const cameraAround =
  ({ lat, lon }, frame, emptyZoom = WALKING_ZOOM) =>
  async (dispatch) => {
    const near = { lat, lon };
    const { data, error } = await dispatch(ask(nearbyApi.endpoints.nearest, { near, ...DEALS_TO_SHOW }));
    if (error || !data) return null;
    return { ...near, zoom: data.cafes.length === 0 ? emptyZoom : zoomForDeals(near, data.cafes, frame) };
  };

/** The same, for the city that the user's IP address is in. */
export const cameraOnCity = (frame) => async (dispatch, getState) => {
  const { data: city } = await dispatch(ask(placesApi.endpoints.city));
  if (!city) return null;
  // Where they last looked is a better guess at where they are than the middle of the same city.
  const lastCamera = selectSavedReply(getState())?.view.camera;
  const wasInCity = lastCamera?.zoom >= CITY_ZOOM && distanceMetres(lastCamera, city) < SAME_CITY_METRES;
  return wasInCity ? lastCamera : dispatch(cameraAround(city, frame, CITY_ZOOM));
};
