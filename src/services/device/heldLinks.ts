import { NativeEventEmitter } from 'react-native';
import type { LinkQueue } from '../voice';
import { LINK_HELD_EVENT, voiceLinksModule } from './voiceLinksModule';

/**
 * React Native's Linking repeats the launch link after every reload and drops
 * links that come before JavaScript listens, so native code holds them instead.
 */
export const heldLinks: LinkQueue = {
  held: () => voiceLinksModule.heldLinks(),
  release: id => voiceLinksModule.releaseLink(id),
  reply: (id, text) => voiceLinksModule.reply(id, text),
  onHold(listener) {
    new NativeEventEmitter(voiceLinksModule).addListener(
      LINK_HELD_EVENT,
      listener,
    );
  },
};
