import type { ComponentProps, ReactElement } from 'react';
import { HelpTripContext } from '../../contexts/navigation/HelpTripContext';
import { HelpButton } from '../help/HelpButton';
import { Screen } from '../ui/Screen';

interface RidePageProps extends ComponentProps<typeof Screen> {
  /** The trip that Help names, where that is not the live one. */
  tripId?: string;
}

/** A ride's screen that has no map, with Help in its header. */
export function RidePage({ tripId, ...screen }: RidePageProps): ReactElement {
  return (
    <HelpTripContext value={tripId}>
      <Screen {...screen} headerRight={<HelpButton />} />
    </HelpTripContext>
  );
}
