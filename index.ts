import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { launch } from './src/stores/launch';

// The databases and fonts open while React gets ready.
void launch();
registerRootComponent(App);
