import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { devSettings } from './devSettings';

const SHOWN_MS = 10_000;

function dismiss(): void {
  devSettings.setState({ shown: [] });
}

/** Reminders that the clock has reached, over the top of the phone. */
export function NotificationShade(): ReactElement[] {
  const shown = useStore(devSettings, settings => settings.shown);
  useEffect(() => {
    const timer = shown.length > 0 ? setTimeout(dismiss, SHOWN_MS) : undefined;
    return () => clearTimeout(timer);
  }, [shown]);
  return shown.map(({ title, body }, index) => (
    <button key={index} onClick={dismiss}>
      <b>{title}</b> {body}
    </button>
  ));
}
