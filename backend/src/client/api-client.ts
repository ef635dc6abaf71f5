import type { Self } from '@coffee-cart/core/contracts/account';
import type { ErrorReply, Page } from '@coffee-cart/core/contracts/common';
import type { Photo, PhotoOwner } from '@coffee-cart/core/contracts/photos';

export class ApiFailure extends Error {
  readonly code: string;
  readonly fields: ErrorReply['fields'];
  readonly current: unknown;

  constructor(
    route: string,
    readonly status: number,
    reply: ErrorReply,
  ) {
    super(`${route} gave ${status}: ${reply.message}`);
    this.code = reply.code;
    this.fields = reply.fields;
    this.current = reply.current;
  }
}

type Headers = Record<string, string>;
type Saved = { id: string };

/** Calls the API as one person. The demo, tests and benchmarks all use it. */
export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly token?: string,
  ) {}

  /** The raw response, whatever its status. A FormData body goes as multipart. */
  send(
    method: string,
    path: string,
    body?: unknown,
    headers?: Headers,
  ): Promise<Response> {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(`${this.baseUrl}${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      headers: {
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
    });
  }

  get<T>(path: string): Promise<T> {
    return this.call('GET', path);
  }

  post<T = Saved>(path: string, body?: unknown, headers?: Headers): Promise<T> {
    return this.call('POST', path, body, headers);
  }

  patch<T = Saved>(path: string, body: unknown, headers?: Headers): Promise<T> {
    return this.call('PATCH', path, body, headers);
  }

  put<T = Saved>(path: string, body: unknown, headers?: Headers): Promise<T> {
    return this.call('PUT', path, body, headers);
  }

  delete<T = void>(path: string, headers?: Headers): Promise<T> {
    return this.call('DELETE', path, undefined, headers);
  }

  /** Every page of a list. */
  async list<T>(path: string): Promise<T[]> {
    let page = await this.get<Page<T>>(path);
    const items = [...page.items];
    while (page.next) {
      page = await this.get(
        `${path}${path.includes('?') ? '&' : '?'}cursor=${page.next}`,
      );
      items.push(...page.items);
    }
    return items;
  }

  addPhoto(
    owner: PhotoOwner,
    image: Uint8Array,
    headers?: Headers,
  ): Promise<Photo> {
    const form = new FormData();
    form.set('ownerType', owner.ownerType);
    form.set('ownerId', owner.ownerId);
    form.set('image', new Blob([new Uint8Array(image)]), 'photo.jpg');
    return this.post('/photos', form, headers);
  }

  private async call<T>(
    method: string,
    path: string,
    body?: unknown,
    headers?: Headers,
  ): Promise<T> {
    const response = await this.send(method, path, body, headers);
    const text = await response.text();
    const reply = text ? JSON.parse(text) : undefined;
    if (response.ok) return reply;
    throw new ApiFailure(`${method} ${path}`, response.status, reply);
  }
}

export class MemberClient extends ApiClient {
  constructor(
    baseUrl: string,
    token: string,
    readonly member: Self,
  ) {
    super(baseUrl, token);
  }
}
