import {
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import type { StackParams } from '../shared/constants/routes';

const CONFIG = { screens: { VoiceLink: 'log' } };

/** `app://log` is the only link. No address opens any other screen. */
export const LINKING: LinkingOptions<StackParams> = {
  prefixes: ['app://'],
  getStateFromPath(path) {
    const link = getStateFromPath(path, CONFIG)?.routes[0];
    const { action } = (link?.params ?? {}) as StackParams['VoiceLink'];
    return {
      routes: [
        { name: 'Home' },
        ...(link ? [{ name: link.name, params: { action } }] : []),
      ],
    };
  },
  // A link goes on top of whatever is open, so that a half-filled form survives it.
  getActionFromState: ({ routes: [, link] }) => ({
    type: 'NAVIGATE',
    payload: { name: 'VoiceLink', params: link?.params ?? {} },
  }),
  // A link's address is never kept, so no reload can act on it again.
  getPathFromState: () => '/',
};
