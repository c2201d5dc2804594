import type { i18n } from 'i18next';
import { translatorFor } from '../../i18n/translator';
import type { Services } from '../../services/services';
import { createStores, type Stores, type StoreServices } from '../createStores';
import { syncReminders } from './syncReminders';
import { languageOf, rulesIn } from './translation';
import { createVoiceInbox, type VoiceInbox } from './voiceInbox';

export type AppStores = Stores & { voice: VoiceInbox };

/** Starts all that must work with no window: the logbook, its reminders and voice commands. */
export function startApp(
  services: StoreServices &
    Pick<Services, 'links' | 'speech' | 'phoneLanguage'>,
): AppStores {
  const stores = createStores(services);
  const { logbook, actions } = stores;
  const phoneLanguage = services.phoneLanguage();
  const translator = (): i18n =>
    translatorFor(
      languageOf(logbook.getState(), phoneLanguage),
      rulesIn(logbook.getState()),
    );

  actions.listen();
  const remindersSynced = syncReminders(stores, translator);
  const voice = createVoiceInbox(services, stores, {
    opened: actions.start(),
    translator,
    remindersSynced,
  });
  services.links.onHold(voice.drain);
  // A save or an opening that worked is the sign that held links can be saved too.
  logbook.subscribe(
    ({ revision }, before) => revision !== before.revision && voice.drain(),
  );
  voice.drain();
  return { ...stores, voice };
}
