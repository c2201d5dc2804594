export { ArticleScreen } from './screens/ArticleScreen';
export { DeleteDataScreen } from './screens/DeleteDataScreen';
export {
  CarrierScreen,
  ProfileScreen,
  RulesScreen,
} from './screens/DriverScreens';
export { EditVehicleScreen } from './screens/EditVehicleScreen';
export { OpenSourceScreen } from './screens/OpenSourceScreen';
export { SettingsScreen } from './screens/SettingsScreen';
export { PriorHoursScreen } from './screens/PriorHoursScreen';
export { VehiclesScreen } from './screens/VehiclesScreen';
