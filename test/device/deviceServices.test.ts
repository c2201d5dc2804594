import { nativeFileSystem } from './nativeFileSystem';
import { eventEmitter, startPhone } from './phone';

const config = {};
const idle = { ...eventEmitter, getConstants: () => ({}) };
const { createDeviceServices } = startPhone('ios', {
  RNCConfigModule: { getConfig: () => ({ config }) },
  HtmlToPdf: idle,
  NotifeeApiModule: idle,
  ReactNativeBlobUtil: nativeFileSystem(),
  RNCWebViewModule: idle,
  RNDocumentPicker: idle,
  RNKeychainManager: idle,
  RNShare: idle,
  RNSpeech: idle,
  VoiceLinks: idle,
}).load('deviceServices');

test('a release build takes its prices from its settings and sells nothing', () => {
  expect(createDeviceServices().prices).toEqual({ monthly: '—', annual: '—' });
  Object.assign(config, { PRICE_MONTHLY: '$4.99', PRICE_ANNUAL: '$39.99' });
  expect(createDeviceServices()).toMatchObject({
    prices: { monthly: '$4.99', annual: '$39.99' },
    subscriptions: null,
  });
});

test.each([
  ['https://sign-in.example', true],
  [' https://sign-in.example/api ', true],
  ['http://sign-in.example', false],
  ['sign-in.example', false],
  ['', false],
  [undefined, false],
])('with API_URL %p, sign-in is offered: %p', (address, offered) => {
  config.API_URL = address;
  expect(createDeviceServices().signIn !== null).toBe(offered);
});
