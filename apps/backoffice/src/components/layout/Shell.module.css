.shell {
  display: grid;
  grid-template-columns: 13.5rem minmax(0, 1fr);
  min-height: 100dvh;
}

.skip {
  position: fixed;
  z-index: 300;
  padding: 8px 12px;
  background: var(--brand);
  color: var(--on-brand);
}

.skip:not(:focus) {
  translate: 0 -200%;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  height: 100dvh;
}

.top {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 20px 16px 12px;
}

.menu {
  flex: 1;
  padding: 0 8px;
  overflow-y: auto;
  scrollbar-color: var(--line) transparent;
  scrollbar-width: thin;
}

.group {
  margin: 4px 0 12px;
}

.groupTitle {
  padding: 4px 10px;
}

.menu a {
  display: flex;
  gap: 10px;
  align-items: center;
  min-height: clamp(28px, 3.9dvh, 34px);
  padding: 0 10px;
  background: var(--panel);
  clip-path: var(--cut-small);
  color: var(--text);
  outline-color: currentcolor;
  outline-offset: -4px;
  text-decoration: none;
}

.menu a:hover {
  background: var(--tint);
}

.menu a[aria-current] {
  background: var(--brand);
  color: var(--on-brand);
  font-weight: 600;
}

.count {
  margin-left: auto;
  font-weight: 700;
}

a:not([aria-current]) > .count {
  color: var(--brand);
}

.account {
  padding: 12px 16px;
  border-top: 1px solid var(--line);
}

.content {
  display: flex;
  flex-direction: column;
}

@media (width < 48em) {
  .shell {
    grid-template: auto 1fr / minmax(0, 1fr);
  }

  .sidebar {
    position: static;
    height: auto;
  }

  .top {
    padding: 8px 16px;
  }

  .sidebar:not([data-open]) > :is(.menu, .account) {
    display: none;
  }

  .menu a {
    min-height: 48px;
  }
}
