import {AccessibilityInfo} from 'react-native';
import ToastMessage from 'react-native-toast-message';

const BASE_DURATION_MS = 2000;
const READING_MS_PER_CHARACTER = 45;

/**
 * @param {string} message In the user's words.
 * @param {'info' | 'success' | 'error'} [type]
 */
export function showToast(message, type = 'info') {
  ToastMessage.show({
    type,
    text1: message,
    visibilityTime:
      BASE_DURATION_MS + READING_MS_PER_CHARACTER * message.length,
  });
  // On a phone the card's alert role only names it; a screen reader does not read it unasked.
  AccessibilityInfo.announceForAccessibility(message);
}
