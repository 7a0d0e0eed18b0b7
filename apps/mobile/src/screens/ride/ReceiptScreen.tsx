import type { ReactElement } from 'react';
import type { ScreenProps } from '../../types/navigation';
import { TripEndedScreen } from './TripEndedScreen';

export function ReceiptScreen({ route, navigation }: ScreenProps<'Receipt'>): ReactElement {
  return <TripEndedScreen tripId={route.params.tripId} onDone={() => navigation.goBack()} />;
}
