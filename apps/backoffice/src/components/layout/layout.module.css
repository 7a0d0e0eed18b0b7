.page {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
  padding: 24px;
}

.pageHeader,
.plateHeader {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 16px;
  justify-content: space-between;
}

.pageHeader {
  align-items: flex-end;
}

.heading {
  min-width: 0;
  overflow-wrap: anywhere;
}

.plate {
  min-width: 0;
  background: var(--surface);
  clip-path: var(--cut-large);
}

.plateHeader {
  align-items: center;
  padding: 16px 16px 4px;
}

.plateBody {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
}

.plateHeader + .plateBody {
  padding-top: 8px;
}

.split {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr) clamp(17rem, 30%, 24rem);
  gap: 16px;
}

.column {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

@media (width < 68em) {
  .page {
    padding: 16px;
  }

  .split {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (48em <= width < 68em) {
  .split[data-together] {
    grid-template-columns: minmax(0, 1fr) 15rem;
  }
}
