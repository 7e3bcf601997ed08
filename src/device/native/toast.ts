import { AccessibilityInfo, Platform } from 'react-native';
import SimpleToast from 'react-native-simple-toast';
import type { Toast } from '../device-services';

export const nativeToast: Toast = {
  show(message) {
    SimpleToast.show(message, SimpleToast.SHORT);
    // TalkBack announces Android's toasts itself.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  },
};
