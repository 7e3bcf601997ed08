import type { DeviceServices } from '../device-services';
import { nativeDraftFiles } from './draft-files';
import { nativeLocationProvider } from './location';
import { nativeMediaPicker } from './media-picker';
import { nativeNotifications } from './notifications';
import { nativeSharing } from './sharing';
import { nativeToast } from './toast';
import { nativeTokenStorage } from './token-storage';
import { nativeUploader } from './uploader';

export const nativeDeviceServices: DeviceServices = {
  tokenStorage: nativeTokenStorage,
  toast: nativeToast,
  sharing: nativeSharing,
  location: nativeLocationProvider,
  notifications: nativeNotifications,
  mediaPicker: nativeMediaPicker,
  draftFiles: nativeDraftFiles,
  uploader: nativeUploader,
};
