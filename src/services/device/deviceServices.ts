import type { Services } from '../services';
import { createSignInClient } from '../signInClient';
import { asyncStorage } from './asyncStorage';
import { readBuildSettings } from './buildSettings';
import { deviceFiles } from './deviceFiles';
import { deviceKeychain } from './deviceKeychain';
import { deviceSpeech } from './deviceSpeech';
import { DocumentPreview } from './DocumentPreview';
import { heldLinks } from './heldLinks';
import { createNotifeeNotifications } from './notifeeNotifications';
import { createPdfPrinter } from './pdfPrinter';
import { shareSheet } from './shareSheet';
import { SignaturePad } from './SignaturePad';
import { systemClock } from './systemClock';
import { createVoiceShortcuts } from './voiceShortcuts';

export function createDeviceServices(): Services {
  const { apiUrl, prices } = readBuildSettings();
  return {
    clock: systemClock,
    storage: asyncStorage,
    notifications: createNotifeeNotifications(),
    pdf: createPdfPrinter(),
    sharing: shareSheet,
    files: deviceFiles,
    keychain: deviceKeychain,
    speech: deviceSpeech,
    voiceShortcuts: createVoiceShortcuts(),
    links: heldLinks,
    signIn: apiUrl ? createSignInClient(apiUrl) : null,
    // A store billing adapter goes here: see docs/releasing.md.
    subscriptions: null,
    prices,
    phoneLanguage: () => Intl.DateTimeFormat().resolvedOptions().locale,
    views: { SignaturePad, DocumentPreview },
  };
}
