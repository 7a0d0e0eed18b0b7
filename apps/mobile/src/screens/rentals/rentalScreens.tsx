import type { ReactElement } from 'react';

export function rentalScreens(): ReactElement {
  return <></>;
}
