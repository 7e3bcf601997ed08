import { createFormUploader, type Uploader } from '@/device/uploader';
import { readBlob } from './blobs';

export const browserUploader: Uploader = createFormUploader(async (form, { field, uri }) => {
  form.append(field, await readBlob(uri), field);
});
