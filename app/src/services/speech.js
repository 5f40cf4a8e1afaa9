import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

const VOICE = {
  // On Android the whole tag is taken for a language, and "en-GB" would fall back to the phone's.
  language: Platform.OS === 'android' ? 'en' : 'en-GB',
  // iOS then speaks in an audio session of its own, which lowers her music and does not stop it.
  useApplicationAudioSession: false,
};

export const stopSpeaking = () => void Speech.stop();

/** Says `text` now, in place of anything still being said. */
export function speakNow(text) {
  stopSpeaking();
  Speech.speak(text, VOICE);
}
