/* The few rules that MapLibre needs without its own controls. */
.maplibregl-canvas,
.maplibregl-marker {
  position: absolute;
  top: 0;
  left: 0;
}
.maplibregl-canvas-container {
  cursor: grab;
  user-select: none;
}
.maplibregl-canvas-container,
.maplibregl-canvas {
  touch-action: none;
}
.maplibregl-marker {
  will-change: transform;
}
.maplibregl-boxzoom {
  display: none;
}

/* The navigator takes a covered screen out of the layout, which would reset the map's sheet and its scroll. */
[aria-hidden='true']:has(.maplibregl-map) {
  display: flex !important;
  visibility: hidden;
}
