export { useOpenDefectsNotice } from './hooks/useOpenDefectsNotice';
export { useOpenDefectCount } from './hooks/useOpenDefectCount';
export { CorrectionScreen } from './screens/CorrectionScreen';
export { ReportScreen } from './screens/ReportScreen';
export { ReportListScreen } from './screens/ReportListScreen';
export { NewReportScreen } from './screens/NewReportScreen';
export { ReportDetails } from './components/ReportDetails';
