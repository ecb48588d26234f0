import Clipboard from '@react-native-clipboard/clipboard';
import { AccessibilityInfo, Linking, Share } from 'react-native';
import type { Platform } from './types';

export const devicePlatform: Platform = {
  async share(message) {
    await Share.share({ message });
    return 'offered';
  },
  copy: async text => Clipboard.setString(text),
  openUrl: async url => Linking.openURL(url),
  // Unless it is queued, VoiceOver cuts it off to speak whatever takes the focus.
  announce: message =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    }),
  isScreenReaderOn: () => AccessibilityInfo.isScreenReaderEnabled(),
  clearsIdleSites: false,
};
