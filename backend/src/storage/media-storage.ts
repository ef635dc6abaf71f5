import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  PHOTO_SIZES,
  type PhotoSize,
} from '@coffee-cart/core/contracts/photos';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Clock } from '../common/clock';
import { NotFoundError } from '../common/errors';
import { Settings } from '../config/settings';
import { Database } from '../database/database';
import { mediaFiles } from './media.schema';

export const MEDIA_FOLDER = 'media';

export function mediaFileName(key: string, size: PhotoSize): string {
  return `${key}.${size}.jpg`;
}

/** Photos on disk, under names that the server chooses. They never change. */
@Injectable()
export class MediaStorage {
  readonly folder: string;

  constructor(
    { dataDir }: Settings,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {
    this.folder = join(dataDir, MEDIA_FOLDER);
  }

  async add(images: Record<PhotoSize, Buffer>): Promise<string> {
    const key = randomUUID();
    const createdAt = this.clock.now().toISOString();
    await this.database.system.insert(mediaFiles).values({ key, createdAt });
    await mkdir(this.folder, { recursive: true });
    for (const size of PHOTO_SIZES) {
      await writeFile(this.pathOf(key, size), images[size], { flush: true });
    }
    return key;
  }

  /** A file can be lost, as after a restore from a backup that lacked it. */
  read(key: string, size: PhotoSize = 'full'): Promise<Buffer> {
    return readFile(this.pathOf(key, size)).catch(
      (error: NodeJS.ErrnoException) => {
        throw error.code === 'ENOENT'
          ? new NotFoundError("photo's file")
          : error;
      },
    );
  }

  async remove(key: string): Promise<void> {
    for (const size of PHOTO_SIZES) {
      await rm(this.pathOf(key, size), { force: true });
    }
    await this.database.system
      .delete(mediaFiles)
      .where(eq(mediaFiles.key, key));
  }

  pathOf(key: string, size: PhotoSize = 'full'): string {
    return join(this.folder, mediaFileName(key, size));
  }
}
