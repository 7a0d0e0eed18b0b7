import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackParams } from '../../types/navigation';

/** Lets what lies outside every screen, such as a toast, open one. */
export const navigationRef = createNavigationContainerRef<StackParams>();
