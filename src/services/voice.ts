import type { VoiceActionKey } from '../domain/voiceActions';

export interface SpeechService {
  speak(text: string, language: 'en' | 'es'): Promise<void>;
}

/** How far the platform let "Add to voice assistant" go. */
export type ShortcutOutcome = 'openedShortcuts' | 'askedToPin' | 'unsupported';

export interface VoiceShortcutService {
  assistant: 'siri' | 'google';
  add(action: VoiceActionKey): Promise<ShortcutOutcome>;
}

/** Feeds React Navigation's linking. Each link is handed over exactly once. */
export interface LinkSource {
  getInitialURL(): Promise<string | null>;
  subscribe(listener: (url: string) => void): () => void;
}
