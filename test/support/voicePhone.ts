import { settle } from './app';

/** Adds what a phone has for voice: its queue of links, and a voice. */
export function withVoice(phone) {
  const queue = { links: [], spoken: [], announce() {} };
  let count = 0;
  return {
    ...phone,
    queue,
    phoneLanguage: () => 'en-US',
    speech: { speak: async text => queue.spoken.push(text) },
    links: {
      held: async () => queue.links,
      release: async id =>
        (queue.links = queue.links.filter(link => link.id !== id)),
      reply: async () => false,
      onHold: listener => (queue.announce = listener),
    },
    /** Resolves to the answer, if the app is running. */
    async say(action) {
      queue.links.push({
        id: `link-${count++}`,
        url: `app://log?action=${action}`,
        receivedAt: phone.clock.now(),
      });
      queue.announce();
      await settle();
      return queue.spoken.at(-1);
    },
  };
}
