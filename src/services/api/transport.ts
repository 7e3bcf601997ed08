import { AxiosError, create, isAxiosError, isCancel } from 'axios';
import { ApiError, ForeignResponseError, NetworkError } from './errors';
import type { ApiRequest, Schemas } from './types';

export const REQUEST_TIMEOUT_MS = 15_000;

export type Transport = (
  request: ApiRequest,
  options?: { accessToken?: string; signal?: AbortSignal },
) => Promise<unknown>;

function isProblem(body: object): body is Schemas['Problem'] {
  return 'detail' in body && 'status' in body;
}

/** Returns the JSON body of a success, or throws `ApiError` or `NetworkError`. */
export function readResponse(status: number, body: unknown): unknown {
  if (status === 204) return undefined;
  if (typeof body !== 'object' || body === null) throw new ForeignResponseError();
  if (status < 300) return body;
  throw isProblem(body) ? new ApiError(body) : new ForeignResponseError();
}

export function buildUrl({ path, params }: Pick<ApiRequest, 'path' | 'params'>): string {
  const values = params as Record<string, string>;
  return path.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
    encodeURIComponent(String(values[name])),
  );
}

export function createTransport(baseUrl: string): Transport {
  const http = create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
    paramsSerializer: { indexes: null },
  });

  return async (request, { accessToken, signal } = {}) => {
    const startedAt = Date.now();
    const response = await http
      .request({
        method: request.method,
        url: buildUrl(request),
        params: request.query,
        data: request.body,
        headers: {
          ...(request.headers as Record<string, string> | undefined),
          Authorization: accessToken && `Bearer ${accessToken}`,
        },
        signal,
      })
      .catch((error: unknown) => {
        if (isCancel(error) || !isAxiosError(error)) throw error;
        // React Native on Android reports an expired timeout as a network error.
        const hasExpired = Date.now() - startedAt >= REQUEST_TIMEOUT_MS;
        throw new NetworkError(error.code === AxiosError.ETIMEDOUT || hasExpired);
      });
    return readResponse(response.status, response.data);
  };
}
