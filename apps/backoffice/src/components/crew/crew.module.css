.frame {
  display: flex;
  flex-direction: column;
  max-width: 34rem;
  height: 100dvh;
  margin: 0 auto;
  font-size: 1rem;
}

.panel {
  display: grid;
  gap: 8px;
  padding: 8px 16px 12px;
  overflow-wrap: anywhere;
}

.panel :is(a, button) {
  display: inline-flex;
  align-items: center;
  min-height: 48px;
}

.body {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  overflow-y: auto;
}

.body .map {
  min-height: 11rem;
  max-height: none;
  clip-path: none;
}

.body .map :global(.maplibregl-ctrl-group button) {
  min-width: 48px;
  min-height: 48px;
}

/* Whatever is pressed lies under the thumb. */
.dock {
  display: grid;
  gap: 8px;
  padding: 12px 16px max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--line);
  background: var(--surface);
}

.buttons {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(6.5rem, 1fr));
  gap: 8px;
}

.rows {
  margin: 0;
  padding: 0;
  list-style: none;
}

.row {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 4px 12px;
  align-items: center;
  padding: 12px 16px;
  border-bottom: 1px solid var(--line);
  background: var(--surface);
  color: inherit;
  overflow-wrap: anywhere;
  text-decoration: none;
  outline-offset: -2px;
}

.row > :nth-child(even) {
  justify-self: end;
}

.tags {
  display: flex;
  flex-wrap: wrap;
  gap: 2px 16px;
}
