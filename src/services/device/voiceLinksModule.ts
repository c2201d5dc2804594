import { NativeModules, type NativeModule } from 'react-native';
import type { VoiceActionKey } from '../../domain/voiceActions';

export interface HeldLink {
  url: string;
  /** Milliseconds since the epoch. */
  receivedAt: number;
}

/** Implemented by VoiceLinksModule.kt and VoiceLinks.swift. */
interface VoiceLinksModule extends NativeModule {
  /** Hands over the links that have arrived, oldest first, and forgets them. */
  takeLinks(): Promise<HeldLink[]>;
  /** Android only. False when the launcher can't pin it. */
  pinShortcut(action: VoiceActionKey): Promise<boolean>;
}

/** Carries no link, so an event that nobody hears loses nothing. */
export const LINK_HELD_EVENT = 'voiceLinkHeld';

export const voiceLinksModule: VoiceLinksModule = NativeModules.VoiceLinks;
