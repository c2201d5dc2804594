import { NativeModules, type NativeModule } from 'react-native';
import type { VoiceActionKey } from '../../domain/voiceActions';
import type { LinkQueue } from '../voice';

/** Implemented by VoiceLinksModule.kt and VoiceLinks.swift. */
interface VoiceLinksModule extends NativeModule {
  heldLinks: LinkQueue['held'];
  releaseLink: LinkQueue['release'];
  reply: LinkQueue['reply'];
  /** Android only. False when the launcher can't pin it. */
  pinShortcut(action: VoiceActionKey): Promise<boolean>;
}

/** Carries no link, so an event that nobody hears loses nothing. */
export const LINK_HELD_EVENT = 'voiceLinkHeld';

export const voiceLinksModule: VoiceLinksModule = NativeModules.VoiceLinks;
