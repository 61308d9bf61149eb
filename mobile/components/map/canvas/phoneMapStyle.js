// The phones' own maps keep their landmarks and lose their cafés and shops, which would be taken for our pins.

export const APPLE_LANDMARKS = ['publicTransport', 'park', 'museum', 'university', 'hospital'];

const paint = (featureType, elementType, color) => ({ featureType, elementType, stylers: [{ color }] });
const hide = (featureType, elementType) => ({ featureType, elementType, stylers: [{ visibility: 'off' }] });

/** Google's map in the colours of the browser's. A later rule overrides an earlier one. */
export const googleMapStyle = (colors) => [
  paint('all', 'geometry', colors.land),
  paint('all', 'labels.text.fill', colors.label),
  paint('all', 'labels.text.stroke', colors.land),
  paint('water', 'geometry', colors.water),
  paint('poi.park', 'geometry', colors.park),
  paint('road', 'geometry.fill', colors.street),
  paint('road.arterial', 'geometry.fill', colors.mainStreet),
  paint('road.highway', 'geometry.fill', colors.mainStreet),
  paint('transit.line', 'geometry', colors.street),
  hide('poi', 'labels.icon'),
  hide('poi.business', 'all'),
];
