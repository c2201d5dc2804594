import {
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import type { LinkSource } from '../services/voice';
import type { StackParams } from '../shared/constants/routes';

const CONFIG = { screens: { VoiceLink: 'log' } };

/** `app://log` is the only link. No address opens any other screen. */
export function linkingFor(
  links: LinkSource,
  ready: boolean,
): LinkingOptions<StackParams> {
  return {
    prefixes: ['app://'],
    getInitialURL: links.getInitialURL,
    // React Navigation drops a link that comes before it is ready.
    subscribe: ready ? links.subscribe : () => undefined,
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
}
