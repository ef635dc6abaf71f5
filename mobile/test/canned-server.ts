import axios, { AxiosError, type AxiosAdapter } from 'axios';
import { http } from '../src/api/http';

export interface SeenRequest {
  /** Such as `PATCH /vendors/v1`. */
  route: string;
  params: any;
  body: any;
  idempotencyKey: string | undefined;
}

class Failure {
  constructor(
    readonly status: number,
    readonly body?: object,
  ) {}
}

type Reply =
  object | string | null | undefined | ((request: SeenRequest) => unknown);

/** A reply for each `METHOD /path`; `:name` matches any one segment. */
export type Replies = Record<string, Reply>;

export const page = <T>(items: T[]) => ({ items, next: null });

export const refusal = (
  status: number,
  code: string,
  message: string,
  more?: object,
) => new Failure(status, { code, message, ...more });

/** The request is seen, and its reply never comes. */
export const noAnswer = () => new Failure(0);

const matches = (pattern: string, route: string) =>
  new RegExp(`^${pattern.replace(/\/:\w+/g, '/[^/]+')}$`).test(route);

/** Answers the app's requests at the axios adapter, and records them. */
export class CannedServer {
  readonly requests: SeenRequest[] = [];
  reachable = true;

  constructor(private replies: Replies) {
    http.defaults.adapter = this.adapter;
    axios.defaults.adapter = this.adapter;
  }

  reply(replies: Replies) {
    this.replies = { ...this.replies, ...replies };
  }

  sent(pattern: string) {
    return this.requests.filter(({ route }) => matches(pattern, route));
  }

  private adapter: AxiosAdapter = async (config) => {
    const lost = new AxiosError('Network Error', 'ERR_NETWORK', config);
    if (!this.reachable) throw lost;
    const request = {
      route: `${config.method!.toUpperCase()} ${config.url!.replace(/^https?:\/\/[^/]+/, '')}`,
      params: config.params,
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      idempotencyKey: config.headers.get('Idempotency-Key') as
        string | undefined,
    };
    this.requests.push(request);
    const result = await this.answer(request);
    await new Promise((resolve) => setTimeout(resolve, 2));

    const response = { config, headers: {}, statusText: '' };
    if (!(result instanceof Failure))
      return { ...response, status: 200, data: result };
    if (result.status === 0) throw lost;
    throw new AxiosError('Refused', 'ERR_BAD_REQUEST', config, null, {
      ...response,
      status: result.status,
      data: result.body,
    });
  };

  private answer(request: SeenRequest) {
    const key =
      request.route in this.replies
        ? request.route
        : Object.keys(this.replies).find((pattern) =>
            matches(pattern, request.route),
          );
    if (!key)
      return refusal(500, 'internal', `No canned reply for ${request.route}`);
    const reply = this.replies[key];
    return typeof reply === 'function' ? reply(request) : reply;
  }
}
