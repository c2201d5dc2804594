import { AppState } from 'react-native';
import { MS_PER_MINUTE } from '../../domain/time';
import type { Clock } from '../clock';

function onTick(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  // Aimed afresh each time, so that neither drift nor a moved clock builds up.
  function awaitNextMinute(): void {
    timer = setTimeout(tick, MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE));
  }

  function tick(): void {
    clearTimeout(timer);
    awaitNextMinute();
    listener();
  }

  awaitNextMinute();
  const foreground = AppState.addEventListener('change', state => {
    if (state === 'active') {
      tick();
    }
  });
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}

export const systemClock: Clock = {
  now: () => Date.now(),
  phoneZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  onTick,
};
