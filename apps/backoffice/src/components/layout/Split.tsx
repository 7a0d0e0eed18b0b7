import type { ReactNode } from 'react';
import classes from './layout.module.css';

/** The main matter, with a narrow column beside it, or below it in a small window. */
export function Split({ aside, children }: { aside: ReactNode; children: ReactNode }): ReactNode {
  return (
    <div className={classes.split}>
      <div className={classes.column}>{children}</div>
      <div className={classes.column}>{aside}</div>
    </div>
  );
}
