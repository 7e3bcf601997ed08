/** `askable`: the system prompt can still be shown. `blocked`: only system settings can grant it. */
export type NotificationPermission = 'granted' | 'askable' | 'blocked';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Milliseconds since the epoch. */
  triggerAt: number;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** Present where delivery on the minute is a separate permission: Android 12 and later. */
  openExactAlarmSettings?: () => Promise<void>;
  getScheduledIds(): Promise<string[]>;
  /** Replaces any scheduled notification that has the same id. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes delivered notifications from the notification centre. */
  dismissDelivered(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the unsubscriber. */
  subscribeToTaps(listener: (id: string) => void): () => void;
}
