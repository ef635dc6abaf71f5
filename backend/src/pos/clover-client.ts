import type {
  LinkPos,
  Order,
  PosRegion,
} from '@coffee-cart/core/contracts/pos';
import { toOrders, type CloverList, type CloverOrder } from './clover-orders';

const HOSTS: Record<PosRegion, string> = {
  sandbox: 'https://apisandbox.dev.clover.com',
  na: 'https://api.clover.com',
  eu: 'https://api.eu.clover.com',
  latam: 'https://api.la.clover.com',
};

const PAGE_SIZE = 100;
const MOST_ORDERS = 3000;

/** For all the pages together, so that one poll ends before the next. */
const TIMEOUT_MS = 8000;

/** Says nothing of the request, which holds the token. */
export class CloverError extends Error {
  constructor(
    /** Null when no usable answer came. */
    readonly status: number | null,
    readonly retryAfterSeconds = 0,
  ) {
    super(`Clover answered ${status ?? 'nothing usable'}`);
  }

  /** The token, merchant id, region or permissions are wrong. */
  get isRefusal(): boolean {
    return this.status === 401 || this.status === 403 || this.status === 404;
  }

  get isBusy(): boolean {
    return this.status === 429;
  }
}

type Get = <T>(path: string, query?: Record<string, string>) => Promise<T>;

export class CloverClient {
  constructor(
    /** Replaces the regions' hosts. */
    private readonly baseUrl: string | null,
    private readonly timeoutMs = TIMEOUT_MS,
  ) {}

  /** Gives the merchant's name. Reading that does not prove reading orders. */
  verify(account: LinkPos): Promise<string> {
    return this.call(account, async (get) => {
      const { name } = await get<{ name?: string }>('');
      await get('/orders', { expand: 'lineItems', limit: '1' });
      return name || account.merchantId;
    });
  }

  ordersSince(account: LinkPos, since: Date): Promise<Order[]> {
    return this.call(account, async (get) => {
      try {
        return await readOrders(
          get,
          since,
          'lineItems,lineItems.modifications',
        );
      } catch (error) {
        // A token that may not read modifiers fails the whole request.
        if (!(error instanceof CloverError && error.status === 403))
          throw error;
        return readOrders(get, since, 'lineItems');
      }
    });
  }

  private async call<T>(
    { region, merchantId, token }: LinkPos,
    work: (get: Get) => Promise<T>,
  ): Promise<T> {
    const host = this.baseUrl ?? HOSTS[region];
    const merchant = `${host}/v3/merchants/${encodeURIComponent(merchantId)}`;
    const signal = AbortSignal.timeout(this.timeoutMs);

    const get: Get = async (path, query) => {
      const url = new URL(merchant + path);
      url.search = new URLSearchParams(query).toString().replaceAll('+', '%20');
      const reply = await fetch(url, {
        signal,
        redirect: 'error',
        headers: {
          Authorization: `Bearer ${token}`,
          Accept: 'application/json',
          'User-Agent': 'CoffeeCart/1.0',
        },
      });
      const body = await reply.text();
      if (reply.ok) return JSON.parse(body);
      const wait = Number(reply.headers.get('retry-after')) || 0;
      throw new CloverError(reply.status, wait);
    };

    try {
      return await work(get);
    } catch (error) {
      throw error instanceof CloverError ? error : new CloverError(null);
    }
  }
}

/** Reads the whole window each time, so that edits and deletions show. */
async function readOrders(
  get: Get,
  since: Date,
  expand: string,
): Promise<Order[]> {
  const orders: CloverOrder[] = [];
  for (let offset = 0; offset < MOST_ORDERS; offset += PAGE_SIZE) {
    const { elements = [] } = await get<CloverList<CloverOrder>>('/orders', {
      filter: `createdTime>=${since.getTime()}`,
      expand,
      orderBy: 'createdTime DESC',
      limit: String(PAGE_SIZE),
      offset: String(offset),
    });
    orders.push(...elements);
    if (elements.length < PAGE_SIZE) break;
  }
  return toOrders(orders);
}
