/* The container's own outline is drawn under the tiles. */
.leaflet-container:focus-visible {
  outline: none;
}

.leaflet-container:focus-visible::after {
  content: '';
  position: absolute;
  inset: 2px;
  z-index: 1000;
  outline: auto;
  pointer-events: none;
}
