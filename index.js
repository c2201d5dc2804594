import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { createDeviceServices } from './src/services/device/deviceServices';

import { startApp } from './src/store/background/startApp';

const services = createDeviceServices();
const stores = startApp(services);

function Fourline() {
  return <App services={services} stores={stores} />;
}

AppRegistry.registerComponent(name, () => Fourline);
