import type { DraftFiles } from './draft-files';
import type { LocationProvider } from './location';
import type { MediaPicker } from './media-picker';
import type { Notifications } from './notifications';
import type { Uploader } from './uploader';

export interface StoredTokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  readTokens(): Promise<StoredTokens | null>;
  writeTokens(tokens: StoredTokens): Promise<void>;
  clearTokens(): Promise<void>;
}

export interface Toast {
  show(message: string): void;
}

export interface Sharing {
  /** Opens the system share sheet. */
  shareLink(link: { title: string; url: string }): Promise<void>;
}

/** What the app needs from the phone. The entry point supplies the implementations. */
export interface DeviceServices {
  tokenStorage: TokenStorage;
  toast: Toast;
  sharing: Sharing;
  location: LocationProvider;
  notifications: Notifications;
  mediaPicker: MediaPicker;
  draftFiles: DraftFiles;
  uploader: Uploader;
}
