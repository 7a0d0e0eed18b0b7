.queue {
  display: grid;
  flex: 1;
  grid-template-columns: 14rem minmax(0, 1fr);
  gap: 16px;
}

.list {
  position: sticky;
  top: 16px;
  height: calc(100dvh - 8rem);
  overflow-y: auto;
  background: var(--surface);
  clip-path: var(--cut-large);
  scrollbar-width: thin;
}

.entry {
  display: grid;
  width: 100%;
  padding: 10px 16px;
  border-bottom: 1px solid var(--line);
  outline-offset: -4px;
}

.entry[aria-current='false']:hover {
  background: var(--ground);
}

.entry[aria-current='true'] > :first-child {
  color: var(--glow);
}

.item {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.dock {
  position: sticky;
  z-index: 5;
  bottom: 0;
  margin: auto 0 -16px;
  padding-bottom: 16px;
  background: var(--ground);
}

.decisions {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  padding: 12px 16px;
  clip-path: var(--cut-large);
}

@media (width < 60em) {
  .queue {
    grid-template: auto 1fr / minmax(0, 1fr);
  }

  .list {
    position: static;
    height: auto;
    max-height: 11rem;
  }
}
