import type { DeviceServices } from '@/device/device-services';
import { browserDraftFiles } from './draft-files';
import { browserLocationProvider } from './location';
import { browserMediaPicker } from './media-picker';
import { browserNotifications } from './notifications';
import { browserSharing } from './sharing';
import { browserToast } from './toast';
import { browserTokenStorage } from './token-storage';
import { browserUploader } from './uploader';

export const browserDeviceServices: DeviceServices = {
  tokenStorage: browserTokenStorage,
  toast: browserToast,
  sharing: browserSharing,
  location: browserLocationProvider,
  notifications: browserNotifications,
  mediaPicker: browserMediaPicker,
  draftFiles: browserDraftFiles,
  uploader: browserUploader,
};
