export { ExportScreen } from './screens/ExportScreen';
export { RoadsideScreen } from './screens/RoadsideScreen';
