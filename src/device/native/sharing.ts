import { Platform, Share } from 'react-native';
import type { Sharing } from '../device-services';

export const nativeSharing: Sharing = {
  async shareLink({ title, url }) {
    // Android ignores `url`; iOS builds its link preview from it.
    await Share.share(Platform.OS === 'ios' ? { url } : { title, message: url }, {
      subject: title,
    });
  },
};
