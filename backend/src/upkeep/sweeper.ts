import { existsSync } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@coffee-cart/core/dates';
import { Injectable } from '@nestjs/common';
import { and, eq, isNull, lt } from 'drizzle-orm';
import {
  sessions,
  signInChallenges,
  signInCounters,
} from '../auth/auth.schema';
import { BACKUPS_FOLDER, STAGING_PREFIX } from '../backup/archive';
import { Clock } from '../common/clock';
import { idempotencyKeys } from '../common/idempotency.schema';
import { Settings } from '../config/settings';
import { Database } from '../database/database';
import { OUTBOX_FOLDER } from '../mail/outbox-mailer';
import { photos } from '../photos/photos.schema';
import { MediaStorage } from '../storage/media-storage';
import { mediaFiles } from '../storage/media.schema';

// Far longer than a write can plausibly wait on a phone.
const KEY_DAYS = 180;
// An invite's link works for seven.
const OUTBOX_DAYS = 8;

/** Clears away what nothing can use any more. */
@Injectable()
export class Sweeper {
  constructor(
    private readonly database: Database,
    private readonly storage: MediaStorage,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  async sweep(): Promise<void> {
    const db = this.database.system;
    const now = this.daysAgo(0);
    await db.delete(sessions).where(lt(sessions.expiresAt, now));
    await db
      .delete(signInChallenges)
      .where(lt(signInChallenges.linkExpiresAt, now));
    await db.delete(signInCounters).where(lt(signInCounters.resetsAt, now));
    await db
      .delete(idempotencyKeys)
      .where(lt(idempotencyKeys.createdAt, this.daysAgo(KEY_DAYS)));
    await this.sweepMedia();
    await this.sweepFiles(OUTBOX_FOLDER, OUTBOX_DAYS, (name) =>
      name.endsWith('.json'),
    );
    await this.sweepFiles(
      BACKUPS_FOLDER,
      1,
      (name) => name.startsWith(STAGING_PREFIX) || name.endsWith('.partial'),
    );
  }

  /** A new file is spared: its upload may not have committed yet. */
  private async sweepMedia(): Promise<void> {
    const unused = await this.database.system
      .select({ key: mediaFiles.key })
      .from(mediaFiles)
      .leftJoin(photos, eq(photos.storageKey, mediaFiles.key))
      .where(and(isNull(photos.id), lt(mediaFiles.createdAt, this.daysAgo(1))));
    for (const { key } of unused) await this.storage.remove(key);
  }

  private async sweepFiles(
    below: string,
    days: number,
    isOurs: (name: string) => boolean,
  ): Promise<void> {
    const folder = join(this.settings.dataDir, below);
    if (!existsSync(folder)) return;
    for (const name of (await readdir(folder)).filter(isOurs)) {
      const path = join(folder, name);
      if ((await stat(path)).mtime.toISOString() < this.daysAgo(days)) {
        await rm(path, { recursive: true, force: true });
      }
    }
  }

  private daysAgo(days: number): string {
    return new Date(this.clock.now().getTime() - days * DAY_MS).toISOString();
  }
}
