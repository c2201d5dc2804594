import { AppState } from 'react-native';
import type { Clock } from '../clock';

const MINUTE = 60_000;

function onTick(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  // Aimed afresh each time, so that neither drift nor a moved clock builds up.
  function awaitNextMinute(): void {
    timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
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
