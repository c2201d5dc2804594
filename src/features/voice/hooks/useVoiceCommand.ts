import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { ProRequired } from '../../../domain/entitlement';
import { clocksOf } from '../../../domain/log';
import { HOUR } from '../../../domain/time';
import {
  isVoiceActionKey,
  type VoiceActionKey,
} from '../../../domain/voiceActions';
import { useLanguage } from '../../../shared/components/LanguageProvider';
import { useAnnounceChange } from '../../../shared/hooks/useAnnounceChange';
import { useAttempt } from '../../../shared/hooks/useAttempt';
import { useServices } from '../../../services/ServicesContext';
import { useReadNow, useStores } from '../../../store/hooks';

/** As a driver would say it: "6 hours 10". */
function leftToDrive(total: number, t: TFunction): string {
  const [hours, minutes] = [Math.floor(total / HOUR), total % HOUR];
  const time =
    hours > 0
      ? [t('units.hours', { count: hours }), minutes].filter(Boolean).join(' ')
      : t('units.minutes', { count: minutes });
  return total > 0 ? t('voice.left', { time }) : t('voice.noneLeft');
}

/** Acts on a link's action. The driver can't look, so every outcome is also spoken. */
export function useVoiceCommand(): (action: unknown) => Promise<unknown> {
  const { t } = useTranslation();
  const language = useLanguage();
  const { speech } = useServices();
  const { actions, logbook, feedback } = useStores();
  const now = useReadNow();
  const attempt = useAttempt();
  const announce = useAnnounceChange();

  function say(text: string): void {
    // A phone with no voice still shows the toast.
    speech.speak(text, language).catch(() => {});
  }

  function refuse(message: string): void {
    say(message);
    feedback.getState().showToast({ message });
  }

  async function log(key: VoiceActionKey): Promise<void> {
    const change = await actions.changeStatusByVoice(key).catch(error => {
      say(
        t(error instanceof ProRequired ? 'voice.needsPro' : 'voice.notSaved'),
      );
      throw error;
    });
    const { canDrive } = clocksOf(logbook.getState().recent!, now());
    const summary = `${t(`voice.confirmations.${key}`)} ${leftToDrive(
      canDrive.minutes,
      t,
    )}`;
    say(summary);
    announce(summary, change);
  }

  return async action => {
    const { phase } = logbook.getState();
    if (phase !== 'ready') {
      return refuse(t(phase === 'new' ? 'voice.setUpFirst' : 'voice.notSaved'));
    }
    return isVoiceActionKey(action)
      ? attempt(() => log(action))
      : refuse(t('voice.unknown'));
  };
}
