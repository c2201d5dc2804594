import Speech from '@mhpdev/react-native-speech';
import type { SpeechService } from '../voice';

// iOS has no es-US voice, and Android falls back from es-MX to its own Spanish.
const VOICES = { en: 'en-US', es: 'es-MX' };

export const deviceSpeech: SpeechService = {
  async speak(text, language) {
    // Ducking lowers the radio, and on iOS also speaks with the ringer off.
    await Speech.speak(text, { language: VOICES[language], ducking: true });
  },
};
