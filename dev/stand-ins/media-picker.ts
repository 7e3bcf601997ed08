import type { MediaPicker } from '@/device/media-picker';

export const browserMediaPicker: MediaPicker = {};
