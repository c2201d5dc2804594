// What debug phone builds load: the real adapters, but no app store or server.
import { Alert, AppRegistry } from 'react-native';
import App from '../App';
import { name } from '../app.json';
import { createDeviceServices } from '../src/services/device/deviceServices';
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

function Fourline() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => Fourline);
