import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './src/App';

// App hides the splash screen, once the fonts have loaded.
void preventAutoHideAsync();
registerRootComponent(App);
