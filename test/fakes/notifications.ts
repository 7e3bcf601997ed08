export class FakeNotifications {
  permission = 'granted';
  /** The permission after the user answers the system prompt. */
  promptAnswer = 'granted';
  scheduled = new Map();
  openSettings = jest.fn(async () => undefined);
  dismissDelivered = jest.fn(async () => undefined);
  private unreportedTapIds = [];
  private tapListener = undefined;

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'askable') this.permission = this.promptAnswer;
    return this.permission;
  }

  async getScheduledIds() {
    return [...this.scheduled.keys()];
  }

  async schedule(notification) {
    this.scheduled.set(notification.id, notification);
  }

  async cancel(id) {
    this.scheduled.delete(id);
  }

  subscribeToTaps(listener) {
    this.tapListener = listener;
    this.unreportedTapIds.splice(0).forEach((id) => listener(id));
    return () => {
      this.tapListener = undefined;
    };
  }

  /** A tap before the app subscribes stands for the one that launched it. */
  emitTap(id) {
    if (this.tapListener) this.tapListener(id);
    else this.unreportedTapIds.push(id);
  }
}
