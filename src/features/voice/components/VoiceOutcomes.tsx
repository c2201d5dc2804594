import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useAnnounceChange } from '../../../shared/hooks/useAnnounceChange';
import type { VoiceOutcome } from '../../../store/background/voiceInbox';
import { useHasPro, useStores } from '../../../store/hooks';

/** Shows what became of each voice command, with Undo. */
export function VoiceToasts(): null {
  const { voice, feedback } = useStores();
  const announce = useAnnounceChange();
  const show = useEffectEvent(({ message, change }: VoiceOutcome) =>
    change
      ? announce(message, change)
      : feedback.getState().showToast({ message }),
  );
  useEffect(() => voice.onOutcome(outcome => show(outcome)), [voice]);
  return null;
}

/** Opens the paywall once a command has been refused for want of Pro, however long ago. */
export function DuePaywall(): null {
  const navigation = useNavigation();
  const { isOn, turn } = useStore(useStores().paywallDue);
  const pro = useHasPro();
  useEffect(() => {
    if (isOn) {
      void turn(false);
      if (!pro) {
        navigation.navigate('GoPro', { feature: 'voice' });
      }
    }
  }, [isOn, navigation, pro, turn]);
  return null;
}
