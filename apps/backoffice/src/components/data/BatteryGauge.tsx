import type { ReactNode } from 'react';
import classes from './data.module.css';

/** The charge above which each of the five bars is lit. */
const BAR_THRESHOLDS_PCT = [0, 20, 40, 60, 80];
const LOW_PCT = 20;

export function BatteryGauge({ pct }: { pct: number }): ReactNode {
  return (
    <span className={classes.gauge} data-low={pct <= LOW_PCT || undefined}>
      {BAR_THRESHOLDS_PCT.map((threshold) => (
        <i key={threshold} data-lit={pct > threshold || undefined} />
      ))}
      <span>{pct}%</span>
    </span>
  );
}
