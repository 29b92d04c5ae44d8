// First, so that every later module finds crypto.getRandomValues.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { startBackgroundWork } from './src/infrastructure/platform/phone/backgroundWork';
import { syncInBackground } from './src/pages/runningDevice';

AppRegistry.registerComponent(name, () => App);
startBackgroundWork(syncInBackground);
