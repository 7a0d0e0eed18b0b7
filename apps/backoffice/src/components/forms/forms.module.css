.key {
  display: inline-grid;
  place-items: center;
  min-width: 20px;
  height: 20px;
  border: 1px solid color-mix(in srgb, currentcolor 55%, transparent);
  border-radius: 4px;
  font: inherit;
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 1;
}

.fieldset {
  display: grid;
  gap: 12px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.fieldset legend {
  width: 100%;
  margin-bottom: 8px;
  padding: 4px 0;
  border-bottom: 1px solid var(--line);
}

.row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(9rem, 1fr));
  gap: 12px;
}

.footer {
  position: sticky;
  z-index: 2;
  bottom: 0;
  display: grid;
  gap: 12px;
  margin-bottom: -16px;
  padding: 8px 0 16px;
  background: var(--surface);
}

.dropZone {
  position: relative;
  margin: 4px 0;
  padding: 28px 16px;
  border: 1px dashed var(--muted);
  border-radius: 4px;
  background: var(--ground);
  font-weight: 600;
  overflow-wrap: anywhere;
  text-align: center;
}

.dropZone:focus-within {
  outline: 2px solid var(--brand);
}

.dropZone input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
