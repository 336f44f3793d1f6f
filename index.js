// Must load before uuid: Hermes has no crypto.getRandomValues.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import App from './App';
import { name as appName } from './app.json';
import { deviceAdapters } from './src/adapters';

// Gradle and Xcode refuse a release build unless this variable is an HTTPS URL.
const API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000';

function DeviceApp() {
  return <App adapters={deviceAdapters} apiUrl={API_URL} />;
}

AppRegistry.registerComponent(appName, () => DeviceApp);
