.map {
  position: relative;
  display: grid;
  align-items: center;
  flex: 1;
  min-height: 20rem;
  max-height: calc(100dvh - var(--above-map, 7.5rem) - 24px);
  background: var(--surface);
  clip-path: var(--cut-large);
}

.map .canvas,
.map .canvas > div {
  position: absolute;
  inset: 0;
  font: inherit;
}

.canvas canvas {
  outline-offset: -2px;
}

.overlay {
  position: absolute;
  top: 12px;
  left: 12px;
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  max-width: calc(100% - 72px);
}

.map .canvas :global(.maplibregl-ctrl-group) {
  border-radius: 0;
  background: var(--panel);
  box-shadow: none;
  clip-path: var(--cut-small);
}

.map .canvas :global(.maplibregl-ctrl-group button) {
  width: 34px;
  height: 34px;
  border-color: var(--panel-line);
}

.map .canvas :global(.maplibregl-ctrl-group button:focus-visible) {
  box-shadow: inset 0 0 0 2px var(--glow);
}

.map .canvas :global(.maplibregl-ctrl-icon) {
  filter: brightness(0) invert(1);
}

.map .canvas :global(.maplibregl-ctrl-scale) {
  border-color: var(--text);
  background: var(--surface);
  color: var(--text);
  font-size: 0.75rem;
}
