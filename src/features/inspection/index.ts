export { OpenDefectsNotice } from './components/OpenDefects';
export { useOpenDefectCount } from './hooks/useOpenDefectCount';
export { CorrectionScreen } from './screens/CorrectionScreen';
export { InspectionReportScreen } from './screens/InspectionReportScreen';
export { InspectionsScreen } from './screens/InspectionsScreen';
export { NewInspectionScreen } from './screens/NewInspectionScreen';
