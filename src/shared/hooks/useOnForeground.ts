import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

export function useOnForeground(onForeground: () => void): void {
  const latest = useRef(onForeground);
  useEffect(() => {
    latest.current = onForeground;
  });
  useEffect(() => {
    const listener = AppState.addEventListener('change', state => {
      if (state === 'active') {
        latest.current();
      }
    });
    return () => listener.remove();
  }, []);
}
