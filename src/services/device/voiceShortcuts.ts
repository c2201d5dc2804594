import { Linking, Platform } from 'react-native';
import type { VoiceShortcutService } from '../voice';
import { voiceLinksModule } from './voiceLinksModule';

/** Siri knows the phrases from installation, so all that is left is to show them. */
const siri: VoiceShortcutService = {
  assistant: 'siri',
  add: () =>
    Linking.openURL('shortcuts://').then(
      () => 'openedShortcuts',
      // The Shortcuts app can be deleted.
      () => 'unsupported',
    ),
};

const google: VoiceShortcutService = {
  assistant: 'google',
  add: async action =>
    (await voiceLinksModule.pinShortcut(action)) ? 'askedToPin' : 'unsupported',
};

export function createVoiceShortcuts(): VoiceShortcutService {
  return Platform.OS === 'ios' ? siri : google;
}
