import { Share } from 'react-native';

export function shareText(message) {
  return Share.share({ message });
}
