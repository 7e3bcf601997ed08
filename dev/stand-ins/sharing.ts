import type { Sharing } from '@/device/device-services';

/** Opens the link, as its recipient would. */
export const browserSharing: Sharing = {
  async shareLink({ url }) {
    window.open(url);
  },
};
