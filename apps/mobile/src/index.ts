import { App } from './app';
import { applyLanguage } from './i18n/language';
import { onForegroundChange } from './platform/foreground';
import { keepShellOffline } from './platform/offline-shell';
import { startApp } from './platform/start-app';

startApp(App);
keepShellOffline();

// With no network the words may fail to load; English then serves until the app is next in front.
const followLanguage = () => void applyLanguage().catch(() => undefined);
followLanguage();
onForegroundChange(followLanguage);
