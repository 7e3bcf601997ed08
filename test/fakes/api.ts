import axios, { AxiosError } from 'axios';

class Reply {
  constructor(
    readonly status: number,
    readonly body: unknown,
  ) {}
}

/** A handler's return value for any status and body. */
export function createReply(status, body?) {
  return new Reply(status, body);
}

/** A handler's return value for a refusal from our server. */
export function createProblem(status, detail, fields = {}) {
  return new Reply(status, { title: 'Problem', status, detail, ...fields });
}

/** A handler's return value for a list. */
export function createPage(items) {
  return { items, nextCursor: null, totalCount: items.length };
}

export function throwNetworkError() {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** Answers every axios client that is created after it. A route without a handler is unreachable. */
export class FakeApi {
  isOffline = false;
  private requests = [];
  private handlers = new Map();

  constructor(handlers = {}) {
    for (const [route, handler] of Object.entries(handlers)) this.on(route, handler);
    axios.defaults.adapter = (config) => this.answerRequest(config);
  }

  /** `route` is "GET /models/123". `handler` is the response, or a function of the request. */
  on(route, handler) {
    this.handlers.set(route, handler);
  }

  /** The requests that reached `route`, as `{ query, body, headers }`. */
  getRequests(route) {
    return this.requests.filter((request) => request.route === route);
  }

  private async answerRequest(config) {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    if (this.isOffline || !this.handlers.has(route)) throwNetworkError();
    const body = config.data ? JSON.parse(config.data) : undefined;
    const request = { route, body, query: config.params ?? {}, headers: config.headers.toJSON() };
    this.requests.push(request);

    const handler = this.handlers.get(route);
    const result = typeof handler === 'function' ? await handler(request) : handler;
    const reply = result instanceof Reply ? result : new Reply(result ? 200 : 204, result);
    return { status: reply.status, data: reply.body, headers: {}, config };
  }
}
