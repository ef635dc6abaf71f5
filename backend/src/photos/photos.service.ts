import { LIMITS } from '@coffee-cart/core/contracts/limits';
import type {
  OrderPhotos,
  Photo,
  PhotoOwner,
  PhotoSize,
} from '@coffee-cart/core/contracts/photos';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../common/caller';
import { ForbiddenError, NotFoundError } from '../common/errors';
import type { Scope } from '../common/scope';
import { lock } from '../database/database';
import { one } from '../database/records';
import { MediaStorage } from '../storage/media-storage';
import { cleanImage } from './clean-image';
import { TooManyPhotosError } from './photos.errors';
import { OWNER_TABLES, photos } from './photos.schema';

const { id, ownerType, ownerId, storageKey, sortOrder } = photos;
const columns = { id, ownerType, ownerId, storageKey, sortOrder };

/** A deleted photo's files stay until the `Sweeper` clears them. */
@Injectable()
export class PhotosService {
  constructor(private readonly storage: MediaStorage) {}

  async list({ tx }: Scope, owner: PhotoOwner): Promise<Photo[]> {
    const table = OWNER_TABLES[owner.ownerType];
    if (!(await tx.$count(table, eq(table.id, owner.ownerId)))) {
      throw new NotFoundError('record');
    }
    return tx
      .select(columns)
      .from(photos)
      .where(and(eq(ownerType, owner.ownerType), eq(ownerId, owner.ownerId)))
      .orderBy(sortOrder);
  }

  async upload(
    caller: Caller,
    owner: PhotoOwner,
    image: Buffer,
  ): Promise<Photo> {
    const key = await this.storage.add(await cleanImage(image));
    return caller.write((scope) => this.attach(scope, owner, key));
  }

  async read(caller: Caller, key: string, size?: PhotoSize): Promise<Buffer> {
    const photo = await caller.read((scope) => this.get(scope, key));
    return this.storage.read(photo.storageKey, size);
  }

  /** Photos that the request leaves out, such as a newer one, go last. */
  async reorder(scope: Scope, order: OrderPhotos): Promise<Photo[]> {
    await lock(scope.tx, `photos of ${order.ownerId}`);
    const current = (await this.list(scope, order)).map(
      (each) => each.storageKey,
    );
    const keys = new Set([
      ...order.storageKeys.filter((key) => current.includes(key)),
      ...current,
    ]);
    await this.number(scope, [...keys]);
    return this.list(scope, order);
  }

  async remove(scope: Scope, key: string): Promise<void> {
    const photo = await this.get(scope, key);
    await lock(scope.tx, `photos of ${photo.ownerId}`);
    const removed = await scope.tx
      .delete(photos)
      .where(eq(storageKey, key))
      .returning({ id });
    if (removed.length === 0) throw new ForbiddenError();
    const left = await this.list(scope, photo);
    await this.number(
      scope,
      left.map((each) => each.storageKey),
    );
  }

  private async number({ tx }: Scope, keys: string[]): Promise<void> {
    for (const [position, key] of keys.entries()) {
      await tx
        .update(photos)
        .set({ sortOrder: position })
        .where(eq(storageKey, key));
    }
  }

  private get({ tx }: Scope, key: string): Promise<Photo> {
    return one(
      tx.select(columns).from(photos).where(eq(storageKey, key)),
      'photo',
    );
  }

  private async attach(
    scope: Scope,
    owner: PhotoOwner,
    key: string,
  ): Promise<Photo> {
    await lock(scope.tx, `photos of ${owner.ownerId}`);
    const earlier = await this.list(scope, owner);
    if (earlier.length >= LIMITS.photosPerRecord)
      throw new TooManyPhotosError();
    return one(
      scope.tx
        .insert(photos)
        .values({ ...owner, storageKey: key, sortOrder: earlier.length })
        .returning(columns),
      'photo',
    );
  }
}
