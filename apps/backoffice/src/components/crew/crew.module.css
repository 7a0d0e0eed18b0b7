.frame {
  display: flex;
  flex-direction: column;
  max-width: 34rem;
  height: 100dvh;
  margin: 0 auto;
  font-size: 1rem;
}

.panel {
  --good: var(--glow);
  --warning: var(--glow);
  display: grid;
  gap: 8px;
  padding: 8px 16px 12px;
  overflow-wrap: anywhere;
}

.panel a {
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
  grid-template-columns: repeat(auto-fit, minmax(5.5rem, 1fr));
  gap: 8px;
}

.main {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  grid-template-columns: 56px;
  gap: 8px;
}

/* Dialogs are drawn outside the frame. */
body:has(.frame) :global(.mantine-Modal-inner) {
  align-items: flex-end;
  padding: 8px;
}

body:has(.frame) :global(.mantine-Modal-content) button {
  min-width: 48px;
  min-height: 48px;
}

/* Below the panel, which they would hide. */
body:has(.frame) :global(.mantine-Notifications-root[data-position='top-center']) {
  top: 11rem;
  pointer-events: none;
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
