import type { FilePart, Uploader, UploadRequest } from '@/device/uploader';
import { NetworkError } from '@/services/api/errors';
import { buildUrl, readResponse, REQUEST_TIMEOUT_MS } from '@/services/api/transport';
import type { PathWith, RequestOptions, Result } from '@/services/api/types';
import type { AppServices } from '@/services/app-services';

// Progress counts bytes written to the socket, and the server then processes the file.
export const RESPONSE_TIMEOUT_MS = 60_000;

interface UploadOptions {
  /** The upload is sent as this account or not at all. */
  userId: string;
  files: FilePart[];
  fields?: Record<string, string>;
  idempotencyKey?: string;
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** Times out when progress stops, however long the whole upload takes. */
async function uploadUntilStalled(
  uploader: Uploader,
  request: Omit<UploadRequest, 'signal' | 'onProgress'>,
  { signal, onProgress }: UploadOptions,
): Promise<unknown> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let stallTimer = setTimeout(abort, REQUEST_TIMEOUT_MS);
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);

  function handleProgress(fraction: number): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abort, fraction < 1 ? REQUEST_TIMEOUT_MS : RESPONSE_TIMEOUT_MS);
    onProgress?.(fraction);
  }

  const { status, body } = await uploader
    .upload({ ...request, signal: controller.signal, onProgress: handleProgress })
    .catch(() => {
      throw new NetworkError(controller.signal.aborted && !signal?.aborted);
    })
    .finally(() => {
      clearTimeout(stallTimer);
      signal?.removeEventListener('abort', abort);
    });
  return readResponse(status, body);
}

/** Posts a multipart form. It throws `ApiError` or `NetworkError`, as the API client does. */
export function sendUpload<Path extends PathWith<'post'>>(
  { apiUrl, session, device }: AppServices,
  path: Path,
  options: UploadOptions & Pick<RequestOptions<'post', Path>, 'params'>,
): Promise<Result<'post', Path>> {
  const { userId, params, files, fields = {}, idempotencyKey } = options;
  return session.runAs(userId, (accessToken) => {
    const headers = {
      Authorization: `Bearer ${accessToken}`,
      ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
    };
    const request = { url: apiUrl + buildUrl({ path, params }), headers, fields, files };
    return uploadUntilStalled(device.uploader, request, options) as Promise<Result<'post', Path>>;
  });
}
