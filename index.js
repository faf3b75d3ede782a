import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createAndroidServices } from './src/services/createAndroidServices';
import { createStores } from './src/stores/createStores';

// Created once for the process: Android can mount the app in several activities.
const services = createAndroidServices();
const stores = createStores(services);

function Root() {
  return <App services={services} stores={stores} />;
}

AppRegistry.registerComponent(appName, () => Root);
