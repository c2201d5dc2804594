export { VoiceLinkScreen } from './screens/VoiceLinkScreen';
export { VoiceShortcutsScreen } from './screens/VoiceShortcutsScreen';
