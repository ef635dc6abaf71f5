import type { InventoryItem } from '@coffee-cart/core/contracts/inventory';
import {
  ApiClient,
  type MemberClient,
} from '../../backend/src/client/api-client';
import type { LocalServer } from '../../backend/src/client/local-server';

export interface StockedItem {
  owner: MemberClient;
  addOne(key: string, through?: LocalServer): Promise<Response>;
  quantity(through?: LocalServer): Promise<number>;
}

/** A new business with one item at zero, to count writes with. */
export async function stockedItem(server: LocalServer): Promise<StockedItem> {
  const { owner } = await server.newBusiness();
  const { id } = await owner.post('/inventory', { name: 'Lids' });
  const client = ({ url }: LocalServer): ApiClient =>
    new ApiClient(url, owner.token);
  return {
    owner,
    addOne: async (key, through = server) => {
      const reply = await client(through).send(
        'POST',
        `/inventory/${id}/adjust`,
        { delta: 1 },
        { 'Idempotency-Key': key },
      );
      await reply.clone().arrayBuffer();
      return reply;
    },
    quantity: async (through = server) =>
      Number(
        (await client(through).get<InventoryItem>(`/inventory/${id}`)).quantity,
      ),
  };
}
