import { registerRootComponent } from 'expo';

import { App } from './app';
import { keepShellOffline } from './platform/offline-shell';

registerRootComponent(App);
keepShellOffline();
