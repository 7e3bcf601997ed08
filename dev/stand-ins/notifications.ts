import { colors, fonts } from '@/constants/theme';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '@/device/notifications';
import { browserToast } from './toast';

const PERMISSION_KEY = 'preview.notificationPermission';
const SCHEDULE_KEY = 'preview.notifications';
const POLL_INTERVAL_MS = 1000;

const tapListeners = new Set<(id: string) => void>();

function readPermission(): NotificationPermission {
  return (localStorage.getItem(PERMISSION_KEY) as NotificationPermission | null) ?? 'askable';
}

function readSchedule(): LocalNotification[] {
  return JSON.parse(localStorage.getItem(SCHEDULE_KEY) ?? '[]');
}

function writeSchedule(notifications: LocalNotification[]): void {
  localStorage.setItem(SCHEDULE_KEY, JSON.stringify(notifications));
}

function showBanner({ id, title, body }: LocalNotification): void {
  const banner = document.createElement('button');
  banner.className = 'preview-notification';
  banner.textContent = `${title}\n${body}`;
  banner.style.cssText = `position:fixed;z-index:10000;top:52px;left:10px;right:10px;padding:14px 18px;border:0;border-radius:22px;text-align:left;white-space:pre-line;background:${colors.textPrimary};color:${colors.canvas};font:14px/20px ${fonts.sansMedium}`;
  banner.onclick = () => {
    banner.remove();
    tapListeners.forEach((listener) => listener(id));
  };
  document.body.append(banner);
}

function deliverDueNotifications(): void {
  const schedule = readSchedule();
  const dueNotifications = schedule.filter(({ triggerAt }) => triggerAt <= Date.now());
  if (dueNotifications.length === 0) return;
  writeSchedule(schedule.filter((notification) => !dueNotifications.includes(notification)));
  if (readPermission() === 'granted') dueNotifications.forEach(showBanner);
}

setInterval(deliverDueNotifications, POLL_INTERVAL_MS);

/** Keeps the schedule in localStorage and shows each due notification as a banner in the page. */
export const browserNotifications: Notifications = {
  getPermission: async () => readPermission(),
  async requestPermission() {
    if (readPermission() === 'askable') localStorage.setItem(PERMISSION_KEY, 'granted');
    return readPermission();
  },
  openSettings: async () => browserToast.show('A phone opens its notification settings here.'),
  getScheduledIds: async () => readSchedule().map(({ id }) => id),
  async schedule(notification) {
    writeSchedule([...readSchedule().filter(({ id }) => id !== notification.id), notification]);
  },
  cancel: async (cancelledId) =>
    writeSchedule(readSchedule().filter(({ id }) => id !== cancelledId)),
  async dismissDelivered() {
    document.querySelectorAll('.preview-notification').forEach((banner) => banner.remove());
  },
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
