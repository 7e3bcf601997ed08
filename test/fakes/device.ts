import { FakeDraftFiles } from './draft-files';
import { FakeLocationProvider } from './location';
import { FakeMediaPicker } from './media-picker';
import { FakeNotifications } from './notifications';
import { FakeUploader } from './uploader';

class InMemoryTokenStorage {
  tokens = null;

  async readTokens() {
    return this.tokens;
  }

  async writeTokens(tokens) {
    this.tokens = tokens;
  }

  async clearTokens() {
    this.tokens = null;
  }
}

export function createFakeDevice() {
  return {
    tokenStorage: new InMemoryTokenStorage(),
    toast: { show: jest.fn() },
    sharing: { shareLink: jest.fn(async () => undefined) },
    location: new FakeLocationProvider(),
    notifications: new FakeNotifications(),
    mediaPicker: new FakeMediaPicker(),
    draftFiles: new FakeDraftFiles(),
    uploader: new FakeUploader(),
  };
}
