// What debug phone builds load: the real adapters, but no app store or server.
import { Alert, AppRegistry } from 'react-native';
import App from '../App';
import { name } from '../app.json';
import { createDeviceServices } from '../src/services/device/deviceServices';
import { startApp } from '../src/store/background/startApp';
import { createLocalSignIn } from './standIns/localSignIn';
import {
  createLocalSubscriptions,
  SAMPLE_PRICES,
} from './standIns/localSubscriptions';

const device = createDeviceServices();
const services = {
  ...device,
  subscriptions: createLocalSubscriptions(device.storage, device.clock),
  prices: SAMPLE_PRICES,
  signIn: createLocalSignIn({
    now: device.clock.now,
    deliver: ({ to, code }) => Alert.alert(`Code for ${to}`, code),
  }),
};

const stores = startApp(services);

function Fourline() {
  return <App services={services} stores={stores} />;
}

AppRegistry.registerComponent(name, () => Fourline);
