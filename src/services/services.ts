import type { PaidPlan } from '../domain/entitlement';
import type { Clock } from './clock';
import type { FileService, PdfService, ShareService } from './files';
import type { Keychain } from './keychain';
import type { NativeViews } from './nativeViews';
import type { NotificationService } from './notifications';
import type { SignInApi } from './signIn';
import type { StorageService } from './storage';
import type { SubscriptionService } from './subscription';
import type { LinkQueue, SpeechService, VoiceShortcutService } from './voice';

/** All that the app needs from outside. An entry point hands it to `App`. */
export interface Services {
  clock: Clock;
  storage: StorageService;
  notifications: NotificationService;
  pdf: PdfService;
  sharing: ShareService;
  files: FileService;
  keychain: Keychain;
  speech: SpeechService;
  voiceShortcuts: VoiceShortcutService;
  links: LinkQueue;
  /** Null in a build that was given no server address. */
  signIn: SignInApi | null;
  /** Null in a build that has no store adapter. */
  subscriptions: SubscriptionService | null;
  /** As shown on the paywall, such as "$9.99". */
  prices: Record<PaidPlan, string>;
  /** A BCP 47 tag, such as "es-US". */
  phoneLanguage(): string;
  views: NativeViews;
}
