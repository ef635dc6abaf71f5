import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  PHOTO_SIZES,
  type PhotoSize,
} from '@coffee-cart/core/contracts/photos';
import { Injectable } from '@nestjs/common';
import { Settings } from '../config/settings';

export const MEDIA_FOLDER = 'media';

export function mediaFileName(key: string, size: PhotoSize): string {
  return `${key}.${size}.jpg`;
}

/** Photos on disk, under names that the server chooses. They never change. */
@Injectable()
export class MediaStorage {
  readonly folder: string;

  constructor({ dataDir }: Settings) {
    this.folder = join(dataDir, MEDIA_FOLDER);
  }

  async add(images: Record<PhotoSize, Buffer>): Promise<string> {
    const key = randomUUID();
    await mkdir(this.folder, { recursive: true });
    try {
      for (const size of PHOTO_SIZES) {
        await writeFile(this.pathOf(key, size), images[size], { flush: true });
      }
    } catch (error) {
      await this.remove(key);
      throw error;
    }
    return key;
  }

  read(key: string, size: PhotoSize = 'full'): Promise<Buffer> {
    return readFile(this.pathOf(key, size));
  }

  async remove(key: string): Promise<void> {
    for (const size of PHOTO_SIZES) {
      await rm(this.pathOf(key, size), { force: true });
    }
  }

  pathOf(key: string, size: PhotoSize = 'full'): string {
    return join(this.folder, mediaFileName(key, size));
  }
}
