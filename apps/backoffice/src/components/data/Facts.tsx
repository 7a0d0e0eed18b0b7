import type { ReactNode } from 'react';
import classes from './data.module.css';

/** Labels and their values. An entry whose value is null, undefined or false is left out. */
type Entries = Record<string, ReactNode>;

function renderEntries(entries: Entries, labelClass?: string): ReactNode {
  return Object.entries(entries)
    .filter(([, value]) => value !== null && value !== undefined && value !== false)
    .map(([label, value]) => (
      <div key={label}>
        <dt className={labelClass}>{label}</dt>
        <dd>{value}</dd>
      </div>
    ));
}

/** Rows between hairlines, with the value at the right. */
export function Facts({ of }: { of: Entries }): ReactNode {
  return <dl className={classes.facts}>{renderEntries(of)}</dl>;
}

/** The figures that matter on a screen, on the instrument panel. The first one glows. */
export function Readouts({ of }: { of: Entries }): ReactNode {
  return (
    <dl className={`instrument-panel ${classes.readouts}`}>{renderEntries(of, 'readout-label')}</dl>
  );
}
