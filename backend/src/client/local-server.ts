import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type {
  Business,
  CreateBusiness,
  Me,
  SignedIn,
} from '@coffee-cart/core/contracts/account';
import type { Role } from '@coffee-cart/core/permissions';
import type { Message } from '../mail/mailer';
import { OUTBOX_FOLDER } from '../mail/outbox-mailer';
import { ApiClient, MemberClient } from './api-client';

export interface Cart {
  business: Business;
  owner: MemberClient;
  employee: MemberClient;
}

export const uniqueEmail = (name: string): string =>
  `${name}-${randomUUID().slice(0, 8)}@example.com`;

/** A running server whose outbox is in reach, so people can be signed in. */
export class LocalServer {
  readonly anyone: ApiClient;

  constructor(
    readonly url: string,
    readonly dataDir: string,
  ) {
    this.anyone = new ApiClient(url);
  }

  async lastMessage(
    to: string,
  ): Promise<Message & { code: string; link: string }> {
    const outbox = join(this.dataDir, OUTBOX_FOLDER);
    for (const name of (await readdir(outbox)).sort().reverse()) {
      const message: Message = JSON.parse(
        (await readFile(join(outbox, name), 'utf8')) || '{}',
      );
      if (message.to !== to) continue;
      const [code = ''] = /\b\d{6}\b/.exec(message.text) ?? [];
      const [link = ''] = /^http\S+$/m.exec(message.text) ?? [];
      return { ...message, code, link };
    }
    throw new Error(`No message was sent to ${to}`);
  }

  async signInLink(email: string): Promise<string> {
    await this.anyone.post('/auth/request', { email });
    return (await this.lastMessage(email)).link;
  }

  async signIn(email: string): Promise<ApiClient> {
    await this.anyone.post('/auth/request', { email });
    return this.useLastCode(email);
  }

  async newBusiness(
    profile: Partial<CreateBusiness> = {},
    email = uniqueEmail('owner'),
  ): Promise<Omit<Cart, 'employee'>> {
    const founder = await this.signIn(email);
    const business = await founder.post<Business>('/business', {
      name: 'Corner Cart',
      timeZone: 'America/Los_Angeles',
      currency: 'USD',
      ownerName: 'Olive Owner',
      ...profile,
    });
    return { business, owner: await this.asMember(founder) };
  }

  async addMember(
    owner: ApiClient,
    details: { name?: string; email?: string; role?: Role } = {},
  ): Promise<MemberClient> {
    const invite = {
      name: 'Eli Employee',
      email: uniqueEmail('staff'),
      ...details,
    };
    await owner.post('/members', invite);
    return this.asMember(await this.useLastCode(invite.email));
  }

  /** A business with an owner and an employee, both signed in. */
  async newCart(profile?: Partial<CreateBusiness>): Promise<Cart> {
    const { business, owner } = await this.newBusiness(profile);
    return { business, owner, employee: await this.addMember(owner) };
  }

  private async useLastCode(email: string): Promise<ApiClient> {
    const { code } = await this.lastMessage(email);
    const { token } = await this.anyone.post<SignedIn>('/auth/verify', {
      email,
      code,
    });
    return new ApiClient(this.url, token);
  }

  private async asMember(client: ApiClient): Promise<MemberClient> {
    const { member } = await client.get<Me>('/me');
    if (!member || !client.token) throw new Error('Not a member');
    return new MemberClient(this.url, client.token, member);
  }
}
