import type { i18n } from 'i18next';
import { createStore } from 'zustand/vanilla';
import { isClockWrong } from '../../domain/edits/wrongClock';
import { hasPro, ProRequired } from '../../domain/entitlement';
import { Refusal } from '../../domain/refusal';
import { MS_PER_MINUTE, toMinute, type Minute } from '../../domain/time';
import { isVoiceActionKey } from '../../domain/voiceActions';
import type { Language } from '../../i18n/translator';
import { withDeadline } from '../../services/deadline';
import { createQueue } from '../../services/queue';
import type { Services } from '../../services/services';
import type { HeldLink } from '../../services/voice';
import type { SavedChange } from '../actions/changeLog';
import { editContext } from '../actions/context';
import type { Stores } from '../createStores';
import { confirmationOf } from './voiceAnswers';

/** Short enough that Siri is still waiting afterwards. */
const PRO_CHECK_MS = 3000;

export interface VoiceOutcome {
  message: string;
  change?: SavedChange;
  /** The link stays held, to be tried again. */
  isPending?: boolean;
}

export interface VoiceInbox {
  /** Acts on a link that came by way of the navigator. */
  receive(url: string): void;
  /** Acts on the links that the phone holds. */
  drain(): void;
  /** Returns the way to stop listening. */
  onOutcome(listener: (outcome: VoiceOutcome) => void): () => void;
}

/** Logs voice commands, whether or not the app has a window. The driver can't look, so every outcome is spoken. */
export function createVoiceInbox(
  { links, speech }: Pick<Services, 'links' | 'speech'>,
  { logbook, entitlements, reminders, clock, paywallDue, actions }: Stores,
  around: {
    opened: Promise<void>;
    translator(): i18n;
    remindersSynced(): Promise<void>;
  },
): VoiceInbox {
  const inTurn = createQueue();
  const [done, answered] = [new Set<string>(), new Set<string>()];
  const latest = createStore<{ outcome?: VoiceOutcome; at?: Minute }>(
    () => ({}),
  );
  const now = clock.getState().sync;

  async function act({ id, url, receivedAt }: HeldLink): Promise<VoiceOutcome> {
    const { t } = around.translator();
    const key = /^app:\/+log\/?\?(?:.*&)?action=(\w+)(?:[&#]|$)/.exec(url)?.[1];
    const at = Math.min(now(), toMinute(receivedAt));
    if (logbook.getState().phase === 'new') {
      return { message: t('voice.setUpFirst') };
    }
    if (!isVoiceActionKey(key) || isClockWrong(at)) {
      return {
        message: t(isClockWrong(at) ? 'voice.notSaved' : 'voice.unknown'),
      };
    }
    if (logbook.getState().phase !== 'ready') {
      return { message: t('voice.pending'), isPending: true };
    }
    if (!hasPro(entitlements.getState().entitlement, at)) {
      // The plan may have renewed while the app was closed.
      await withDeadline(
        entitlements.getState().refresh(),
        PRO_CHECK_MS,
        () => {},
      );
    }
    try {
      const change = await actions.changeStatusByVoice(key, { id, at });
      await around.remindersSynced();
      return {
        change,
        message: confirmationOf(
          key,
          at,
          change.undo !== null,
          logbook.getState().recent!,
          now(),
          t,
        ),
      };
    } catch (error) {
      if (error instanceof ProRequired) {
        await paywallDue.getState().turn(true);
        return { message: t('voice.needsPro') };
      }
      return error instanceof Refusal
        ? { message: t('voice.notSaved') }
        : { message: t('voice.pending'), isPending: true };
    }
  }

  async function answer(
    { id, receivedAt }: HeldLink,
    outcome: VoiceOutcome,
  ): Promise<void> {
    const { t, language } = around.translator();
    const text = [
      outcome.message,
      outcome.change?.unsigned[0] && t('voice.signatureCleared'),
      outcome.change &&
        reminders.getState().failed &&
        t('reminders.trouble.failed'),
    ]
      .filter(Boolean)
      .join(' ');
    latest.setState({ outcome, at: now() });
    const isSpoken = await links.reply(id, text).catch(() => false);
    if (!isSpoken && now() - toMinute(receivedAt) <= 1) {
      // A phone with no voice still shows the toast.
      speech.speak(text, language as Language).catch(() => {});
    }
  }

  async function actOn(arrived: HeldLink[]): Promise<void> {
    await around.opened;
    // Once one can't be saved, those after it wait too, so that they stay in order.
    let blocked: VoiceOutcome | undefined;
    for (const link of arrived
      .filter(({ id }) => !done.has(id))
      .sort((a, b) => a.receivedAt - b.receivedAt)) {
      const outcome = blocked ?? (await act(link));
      if (outcome.isPending) {
        blocked = outcome;
      } else {
        done.add(link.id);
        await links.release(link.id).catch(() => {});
      }
      if (!outcome.isPending || !answered.has(link.id)) {
        answered.add(link.id);
        await answer(link, outcome);
      }
    }
  }

  const received: HeldLink[] = [];
  function drain(): void {
    void inTurn(async () =>
      actOn([...received, ...(await links.held().catch(() => []))]),
    );
  }

  return {
    drain,
    receive(url) {
      received.push({
        id: editContext(now()).newId(),
        url,
        receivedAt: now() * MS_PER_MINUTE,
      });
      drain();
    },
    onOutcome(listener) {
      // A link that started the app is dealt with before there is a screen to say so.
      function deliver(): void {
        const { outcome, at = 0 } = latest.getState();
        if (outcome) {
          latest.setState({ outcome: undefined });
          if (now() - at <= 1) {
            listener(outcome);
          }
        }
      }
      deliver();
      return latest.subscribe(deliver);
    },
  };
}
