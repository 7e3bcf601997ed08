import type { Notifications } from '@/device/notifications';

export const browserNotifications: Notifications = {};
