import type { ReactElement } from 'react';
import { useHelpSubject } from '../../hooks/useHelpSubject';
import type { ScreenProps } from '../../types/navigation';
import { HelpScreen } from './HelpScreen';

export function RiderHelpScreen(props: ScreenProps<'Help'>): ReactElement {
  return <HelpScreen {...props} subject={useHelpSubject(props.route.params?.tripId)} />;
}
