.maplibregl-map .maplibregl-ctrl-bottom-left {
  bottom: var(--map-inset-bottom, 0);
  left: 6px;
}

.maplibregl-map .maplibregl-ctrl-scale {
  border-color: var(--map-ink);
  border-width: 0 1px 1px;
  background: var(--map-ground);
  color: var(--map-ink);
  font: 11px Saira_600SemiBold;
  pointer-events: none;
}

.maplibregl-map .maplibregl-ctrl.maplibregl-ctrl-attrib {
  /* Clear of the button that finds the rider. */
  max-width: calc(100vw - 96px);
  margin: -6px 0 4px 10px;
  padding: 1px 4px;
  background: var(--map-ground);
  font: 10px/13px Saira_400Regular;
}

.maplibregl-map .maplibregl-ctrl-attrib,
.maplibregl-map .maplibregl-ctrl-attrib a {
  color: var(--map-ink);
}

.map-pin {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
  line-height: 0;
}

.map-pin[aria-pressed='true'] {
  z-index: 2;
}

.map-pin:active svg {
  opacity: 0.7;
}

.map-rider {
  z-index: 1;
  width: 14px;
  height: 14px;
  border: 3px solid #fff;
  border-radius: 50%;
  background: var(--map-rider);
  box-shadow: 0 0 0 10px color-mix(in srgb, var(--map-rider) 25%, transparent);
  pointer-events: none;
}
