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
