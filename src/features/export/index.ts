export { OfficeSwitch } from './components/OfficeSwitch';
export { useOfficeNotice } from './hooks/useOfficeNotice';
export { ExportScreen } from './screens/ExportScreen';
export { makePdfs } from './utils/exportFiles';
