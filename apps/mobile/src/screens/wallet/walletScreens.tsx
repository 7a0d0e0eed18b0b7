import type { ReactElement } from 'react';

export function walletScreens(): ReactElement {
  return <></>;
}
