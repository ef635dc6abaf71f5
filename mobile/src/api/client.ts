import type { Page } from '@coffee-cart/core/contracts/common';
import type { AxiosRequestConfig } from 'axios';
import { newId } from '../device/new-id';
import { readAroundQueue } from '../offline/outbox';
import { isRefusal } from './errors';
import { http, UPLOAD } from './http';

type Params = Record<string, string | number | boolean | null | undefined>;

export interface WriteOptions extends Pick<
  AxiosRequestConfig,
  'timeout' | 'params' | 'signal' | 'onUploadProgress'
> {
  idempotencyKey?: string;
}

/** The last write to each route, while it is not known to have gone through. */
const unconfirmed = new Map<string, { body: unknown; key: string }>();

/** Saving the same thing again after a failure reuses its idempotency key. */
async function write<T>(
  method: string,
  url: string,
  data: unknown,
  { idempotencyKey, ...config }: WriteOptions = {},
): Promise<T> {
  const route = `${method} ${url}`;
  const body =
    data instanceof FormData ? data : JSON.stringify([data, config.params]);
  const earlier = unconfirmed.get(route);
  const key =
    idempotencyKey ?? (earlier?.body === body ? earlier.key : newId());
  unconfirmed.delete(route);
  try {
    const headers = {
      'Idempotency-Key': key,
      ...(data instanceof FormData && UPLOAD.headers),
    };
    return (await http.request<T>({ ...config, method, url, data, headers }))
      .data;
  } catch (error) {
    if (!isRefusal(error)) unconfirmed.set(route, { body, key });
    throw error;
  }
}

const read = async <T>(url: string, params?: Params): Promise<T> =>
  (await http.get<T>(url, { params })).data;

async function readEveryPage<T>(url: string, params?: Params): Promise<T[]> {
  const items: T[] = [];
  let cursor: string | null | undefined;
  do {
    const page: Page<T> = await read(url, { ...params, cursor });
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return items;
}

export const api = {
  get: <T>(url: string, params?: Params): Promise<T> =>
    readAroundQueue(() => read<T>(url, params)),
  /** Follows `next` to the end. */
  list: <T>(url: string, params?: Params): Promise<T[]> =>
    readAroundQueue(() => readEveryPage<T>(url, params)),
  post: <T = void>(
    url: string,
    body?: object,
    options?: WriteOptions,
  ): Promise<T> => write('POST', url, body, options),
  put: <T = void>(
    url: string,
    body: object,
    options?: WriteOptions,
  ): Promise<T> => write('PUT', url, body, options),
  patch: <T = void>(
    url: string,
    body: object,
    options?: WriteOptions,
  ): Promise<T> => write('PATCH', url, body, options),
  delete: <T = void>(url: string, options?: WriteOptions): Promise<T> =>
    write('DELETE', url, undefined, options),
  upload: <T>(
    url: string,
    form: FormData,
    options?: WriteOptions,
  ): Promise<T> =>
    write('POST', url, form, { timeout: UPLOAD.timeout, ...options }),
};
