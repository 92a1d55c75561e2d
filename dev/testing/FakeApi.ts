import { AxiosError } from 'axios';

/** A response other than 200, for a FakeApi handler to return. */
export class Reply {
  constructor(
    readonly status,
    readonly data = {},
    readonly headers = {},
  ) {}
}

export function replyWithError(status, code, headers = {}) {
  return new Reply(status, { code, message: code }, headers);
}

/** An axios adapter that answers from handlers. A request with no handler gets a 404. */
export class FakeApi {
  isReachable = true;
  /** Each has `route` (`POST /trips`), `params`, `body` and `token`. */
  requests = [];
  private handlers = new Map();

  /** `response` is the JSON data, a Reply, or a function of the request that returns either. */
  on(route, response) {
    this.handlers.set(route, response);
    return this;
  }

  getRequests(route) {
    return this.requests.filter((request) => request.route === route);
  }

  adapter = async (config) => {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      token: config.headers.Authorization?.replace('Bearer ', ''),
    };
    this.requests.push(request);
    const handler = this.handlers.has(request.route)
      ? this.handlers.get(request.route)
      : replyWithError(404, 'not_found');
    const result = typeof handler === 'function' ? await handler(request) : handler;
    const response = { ...(result instanceof Reply ? result : new Reply(200, result)), config };
    if (response.status < 400) return response;
    throw new AxiosError(`HTTP ${response.status}`, undefined, config, undefined, response);
  };
}
