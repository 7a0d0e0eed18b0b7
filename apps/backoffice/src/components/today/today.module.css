.map {
  --above-map: 13rem;
}

.legend {
  background: var(--ground);
}

.legend[aria-pressed='true'] {
  box-shadow: inset 0 -3px var(--text);
}

.tally {
  margin: -4px 0 -8px;
}

.tally a {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 32px;
  color: inherit;
  text-decoration: none;
}

.tally a + a {
  border-top: 1px solid var(--line);
}

.tally a:hover {
  color: var(--brand);
}

.tally b {
  color: var(--brand);
  font-size: 1.25rem;
}

.tally b[data-clear] {
  color: var(--muted);
  font-weight: 400;
}
