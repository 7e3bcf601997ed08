import type { Uploader } from '../uploader';

export const nativeUploader: Uploader = {};
