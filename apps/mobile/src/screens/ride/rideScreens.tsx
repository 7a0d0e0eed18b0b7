import type { ReactElement } from 'react';

export function rideScreens(): ReactElement {
  return <></>;
}
