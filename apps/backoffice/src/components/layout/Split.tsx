import type { ReactNode } from 'react';
import classes from './layout.module.css';

interface Props {
  aside: ReactNode;
  /** For two things to be compared, which stay side by side for longer. */
  together?: boolean;
  children: ReactNode;
}

/** The main matter, with a narrow column beside it, or below it in a small window. */
export function Split({ aside, together, children }: Props): ReactNode {
  return (
    <div className={classes.split} data-together={together}>
      <div className={classes.column}>{children}</div>
      <div className={classes.column}>{aside}</div>
    </div>
  );
}
