/* The little of Leaflet's style sheet that a map without tiles, pop-ups or controls needs. */
.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  overflow: hidden;
  cursor: grab;
  touch-action: none;
  user-select: none;
  -webkit-user-select: none;
  -webkit-tap-highlight-color: transparent;
}
.leaflet-container:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: -2px;
}
.leaflet-dragging .leaflet-container {
  cursor: grabbing;
}
.leaflet-pane,
.leaflet-marker-icon {
  position: absolute;
  top: 0;
  left: 0;
}

.map-pin,
.map-you {
  position: absolute;
  display: flex;
  align-items: center;
  justify-content: center;
  min-width: 44px;
  height: 44px;
  translate: -50% -50%;
  white-space: nowrap;
  outline: none;
}
.map-pin > span {
  display: flex;
  transition: scale 120ms;
}
.map-pin:active > span {
  scale: 0.94;
}
.map-pin:focus-visible > span {
  outline: 2px solid var(--ink);
  outline-offset: 2px;
}
@media (hover: hover) {
  .map-pin:hover:not(:active) > span {
    scale: 1.08;
  }
}

.map-you {
  border-radius: 50%;
  background: color-mix(in srgb, var(--position) 22%, transparent);
}
.map-you::after {
  content: "";
  width: 18px;
  height: 18px;
  border: 3px solid white;
  border-radius: 50%;
  background: var(--position);
}
