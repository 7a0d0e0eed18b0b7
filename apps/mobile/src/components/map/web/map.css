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
