import { startPhone } from './phone';

test.each([
  ['en', 'en-US'],
  ['es', 'es-MX'],
])('speech in %s ducks other audio', async (language, voice) => {
  const RNSpeech = { getConstants: () => ({}), speakWithOptions: jest.fn() };
  const { deviceSpeech } = startPhone('ios', { RNSpeech }).load('deviceSpeech');
  await deviceSpeech.speak('Fuel', language);
  expect(RNSpeech.speakWithOptions).toHaveBeenCalledWith('Fuel', {
    language: voice,
    ducking: true,
  });
});

test('adding a shortcut on iOS opens Shortcuts, if it is installed', async () => {
  const { load, reactNative } = startPhone('ios');
  const shortcuts = load('voiceShortcuts').createVoiceShortcuts();
  reactNative.Linking.openURL
    .mockResolvedValueOnce(true)
    .mockRejectedValueOnce(new Error('Unable to open URL'));
  expect(shortcuts.assistant).toBe('siri');
  expect(await shortcuts.add('fuel')).toBe('openedShortcuts');
  expect(await shortcuts.add('fuel')).toBe('unsupported');
  expect(reactNative.Linking.openURL).toHaveBeenCalledWith('shortcuts://');
});

test('adding a shortcut on Android pins it, if the launcher can', async () => {
  const VoiceLinks = { pinShortcut: async action => action === 'fuel' };
  const shortcuts = startPhone('android', { VoiceLinks })
    .load('voiceShortcuts')
    .createVoiceShortcuts();
  expect(shortcuts.assistant).toBe('google');
  expect(await shortcuts.add('fuel')).toBe('askedToPin');
  expect(await shortcuts.add('ym')).toBe('unsupported');
});
