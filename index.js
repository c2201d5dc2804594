import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { createDeviceServices } from './src/services/device/deviceServices';

const services = createDeviceServices();

function Fourline() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => Fourline);
