import type { MediaPicker } from '../media-picker';

export const nativeMediaPicker: MediaPicker = {};
