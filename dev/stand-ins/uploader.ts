import type { Uploader } from '@/device/uploader';

export const browserUploader: Uploader = {};
