.notice {
  padding: 10px 14px;
  background: color-mix(in srgb, var(--wash) 14%, var(--surface));
  clip-path: var(--cut-small);
  color: var(--text);
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.notice > p:first-child {
  color: var(--tone);
}

.faults {
  max-height: 14rem;
  margin-top: 4px;
  overflow-y: auto;
}

.tag {
  display: inline-flex;
  gap: 8px;
  align-items: center;
  color: var(--tone);
  font-weight: 600;
  white-space: nowrap;
}

.tag::before,
.gauge i {
  width: 6px;
  height: 13px;
  transform: skewX(-18deg);
}

.tag::before {
  background: var(--tone);
  content: '';
}

.gauge {
  --lit: var(--good);
  display: inline-flex;
  gap: 2px;
  align-items: center;
}

.gauge[data-low] {
  --lit: var(--warning);
}

.gauge i {
  background: var(--line);
}

.gauge i[data-lit] {
  background: var(--lit);
}

.gauge span {
  margin-left: 6px;
}

.readouts .gauge {
  --lit: var(--glow);
  gap: 3px;
}

.readouts .gauge i {
  width: 9px;
  height: 22px;
}

.facts,
.facts dd,
.readouts,
.readouts dd {
  margin: 0;
}

.facts > div {
  display: flex;
  gap: 16px;
  justify-content: space-between;
  padding: 7px 0;
}

.facts > div + div {
  border-top: 1px solid var(--line);
}

.facts dt {
  color: var(--muted);
}

.facts dd {
  font-weight: 600;
  overflow-wrap: anywhere;
  text-align: right;
}

.readouts {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 0;
  padding: 16px 0;
  clip-path: var(--cut-large);
}

.readouts > div {
  position: relative;
  flex: 1 1 auto;
  padding: 0 24px;
}

/* The first divider of each row falls outside the panel, and is clipped. */
.readouts > div::before {
  position: absolute;
  inset: 2px auto 2px -7px;
  width: 1px;
  background: var(--line);
  content: '';
  transform: skewX(-12deg);
}

.readouts dd {
  font-size: 2rem;
  font-weight: 700;
  line-height: 1.2;
}

.readouts > div:first-child dd {
  color: var(--glow);
}

.photo {
  display: grid;
  gap: 4px;
  align-content: start;
  min-height: 10rem;
  margin: 0;
}

.photo img {
  display: block;
  cursor: zoom-in;
  width: 100%;
  max-height: max(16rem, 100dvh - 18rem);
  background: var(--ground);
  object-fit: contain;
}

.photo[data-half] img {
  max-height: max(11rem, 50dvh - 10.5rem);
}
