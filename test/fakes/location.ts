export class FakeLocationProvider {
  access = 'granted';
  /** Each reading takes the next item: a position, or a promise of one. With none left, it fails. */
  readings = [];
  openSettings = jest.fn(async () => undefined);
  openMap = jest.fn(async () => undefined);

  async requestAccess() {
    return this.access;
  }

  async readPosition() {
    if (this.readings.length === 0) throw new Error('No position is available');
    return { accuracyM: 10, mocked: false, ...(await this.readings.shift()) };
  }
}
