import { AccessibilityInfo, Platform } from 'react-native';

/** VoiceOver has no live regions, which announce `text` on the other platforms. */
export function announceText(text) {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
}
