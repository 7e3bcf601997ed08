import axios from 'axios';

export interface FilePart {
  field: string;
  uri: string;
  mimeType: string;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  files: FilePart[];
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress(fraction: number): void;
}

export interface Uploader {
  /** Resolves with any HTTP response; rejects when none arrives or `signal` aborts. */
  upload(request: UploadRequest): Promise<{ status: number; body: unknown }>;
}

/** `appendFile` adds a local file to the form in the way that the platform's XHR accepts. */
export function createFormUploader(
  appendFile: (form: FormData, file: FilePart) => Promise<void> | void,
): Uploader {
  return {
    async upload({ url, headers, fields, files, signal, onProgress }) {
      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) form.append(name, value);
      for (const file of files) await appendFile(form, file);
      const { status, data } = await axios.post(url, form, {
        adapter: 'xhr',
        headers: { ...headers, 'Content-Type': 'multipart/form-data' },
        signal,
        validateStatus: null,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      });
      return { status, body: data };
    },
  };
}
