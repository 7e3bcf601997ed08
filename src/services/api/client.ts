import { getCurrentUserId } from '@/stores/session';
import type { SessionManager } from '../session-manager';
import type { Transport } from './transport';
import type { ApiRequest, Method, PathWith, RequestOptions, Result } from './types';

type Call<M extends Method> = <P extends PathWith<M>>(
  path: P,
  options?: RequestOptions<M, P> & { signal?: AbortSignal },
) => Promise<Result<M, P>>;

export interface ApiClient {
  get: Call<'get'>;
  post: Call<'post'>;
  patch: Call<'patch'>;
  delete: Call<'delete'>;
  /** Sends a stored request as `userId`, or as a visitor for `null`. */
  sendAs(userId: string | null, request: ApiRequest, signal?: AbortSignal): Promise<unknown>;
}

export function createApiClient(transport: Transport, session: SessionManager): ApiClient {
  const sendAs: ApiClient['sendAs'] = (userId, request, signal) =>
    userId
      ? session.runAs(userId, (accessToken) => transport(request, { accessToken, signal }))
      : transport(request, { signal });

  function createCall<M extends Method>(method: M): Call<M> {
    return async (path, { signal, ...options } = {}) => {
      const result = await sendAs(getCurrentUserId(), { method, path, ...options }, signal);
      return result as Result<M, typeof path>;
    };
  }

  return {
    get: createCall('get'),
    post: createCall('post'),
    patch: createCall('patch'),
    delete: createCall('delete'),
    sendAs,
  };
}
