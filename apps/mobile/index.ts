import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './src/App';

// The navigator hides the splash screen, once the fonts and the saved sign-in are read.
void preventAutoHideAsync();
registerRootComponent(App);
