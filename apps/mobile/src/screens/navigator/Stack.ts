import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackParams } from '../../types/navigation';

export const Stack = createNativeStackNavigator<StackParams>();
