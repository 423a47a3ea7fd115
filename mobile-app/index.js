import { registerRootComponent } from 'expo';
import { App } from './App';
import { startCrashReports } from './shared/services/crashReports';

startCrashReports();
registerRootComponent(App);
