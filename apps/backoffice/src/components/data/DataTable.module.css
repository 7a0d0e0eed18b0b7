.scroller {
  position: relative;
  overflow-x: auto;
  outline-offset: -2px;
}

.table {
  width: 100%;
  border-collapse: collapse;
}

.table th,
.table td {
  height: 44px;
  padding: 6px 16px;
  text-align: left;
}

.table th {
  white-space: nowrap;
}

.table td {
  max-width: 22rem;
  border-top: 1px solid var(--line);
  overflow-wrap: break-word;
}

.table tbody tr {
  position: relative;
}

.table tbody tr:hover {
  background: var(--ground);
}

.table [data-kind] {
  text-align: right;
  white-space: nowrap;
}

.table td[data-kind='figure'] {
  font-weight: 600;
}

.table td[data-kind='actions'] > * + * {
  margin-left: 8px;
}

/* A row with one link is that link from edge to edge. */
.table a[data-opens-row]::after {
  position: absolute;
  inset: 0;
  content: '';
}

@media (width < 68em) {
  .table :is(th, td) + * {
    padding-left: 0;
  }
}

@media (width < 48em) {
  .table {
    width: max-content;
    min-width: 100%;
  }
}
