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

export interface HeldLink {
  id: string;
  url: string;
  /** Milliseconds since the epoch. */
  receivedAt: number;
}

/** The `app://log` links that have come. The phone keeps each, also through a restart, until it is released. */
export interface LinkQueue {
  held(): Promise<HeldLink[]>;
  release(id: string): Promise<void>;
  /** Resolves to whether an assistant was waiting for this answer, and speaks it. */
  reply(id: string, text: string): Promise<boolean>;
  onHold(listener: () => void): void;
}
