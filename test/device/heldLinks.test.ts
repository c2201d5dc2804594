import { eventEmitter, startPhone } from './phone';

const FUEL = 'app://log?action=fuel';
const PARK = 'app://log?action=park';
const settle = () => new Promise(setImmediate);

let held;
const hold = (url, age = 0) => held.push({ url, receivedAt: Date.now() - age });

function startJavaScript() {
  const { load, reactNative } = startPhone('ios', {
    VoiceLinks: { ...eventEmitter, takeLinks: async () => held.splice(0) },
  });
  const links = load('heldLinks').createHeldLinks();
  const heard = [];
  return {
    links,
    heard,
    listen: () => links.subscribe(url => heard.push(url)),
    receive(url) {
      hold(url);
      reactNative.DeviceEventEmitter.emit('voiceLinkHeld');
    },
  };
}

beforeEach(() => {
  held = [];
});

test('the launch link is handed over once, and not again after a reload', async () => {
  hold(FUEL);
  const app = startJavaScript();
  const initial = app.links.getInitialURL();
  app.listen();
  await settle();
  expect(await initial).toBe(FUEL);
  expect(app.heard).toEqual([]);
  expect(await app.links.getInitialURL()).toBeNull();
  expect(await startJavaScript().links.getInitialURL()).toBeNull();
});

test('a link that comes before anyone listens waits for the listener', async () => {
  const app = startJavaScript();
  expect(await app.links.getInitialURL()).toBeNull();
  app.receive(FUEL);
  app.listen();
  await settle();
  expect(app.heard).toEqual([FUEL]);
});

test('links in quick succession arrive in order, repeats included', async () => {
  const app = startJavaScript();
  app.listen();
  [FUEL, PARK, FUEL].forEach(app.receive);
  await settle();
  expect(app.heard).toEqual([FUEL, PARK, FUEL]);
});

test('a link on its way when the listener leaves goes to the next', async () => {
  const app = startJavaScript();
  const stop = app.listen();
  app.receive(FUEL);
  stop();
  await settle();
  expect(app.heard).toEqual([]);
  app.listen();
  await settle();
  expect(app.heard).toEqual([FUEL]);
});

test('a link that has waited over two minutes is dropped', async () => {
  hold(FUEL, 121_000);
  hold(PARK, 10_000);
  expect(await startJavaScript().links.getInitialURL()).toBe(PARK);
});
