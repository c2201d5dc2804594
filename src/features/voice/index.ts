export { VoiceLinkScreen } from './screens/VoiceLinkScreen';
export { VoiceShortcutsScreen } from './screens/VoiceShortcutsScreen';
export { DuePaywall, VoiceToasts } from './components/VoiceOutcomes';
