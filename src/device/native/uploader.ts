import { createFormUploader, type Uploader } from '../uploader';

export const nativeUploader: Uploader = createFormUploader((form, { field, uri, mimeType }) => {
  // React Native's XHR reads a `{ uri }` part natively, so the bytes never enter JavaScript.
  form.append(field, { uri, name: field, type: mimeType } as unknown as Blob);
});
