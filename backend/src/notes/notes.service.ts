import type { Page } from '@coffee-cart/core/contracts/common';
import type {
  CreateNote,
  Note,
  NotesSummary,
  UpdateNote,
} from '@coffee-cart/core/contracts/notes';
import { Injectable } from '@nestjs/common';
import { desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { PageQuery } from '../common/dto';
import type { Scope } from '../common/scope';
import { readRows } from '../database/json';
import { newestFirst } from '../database/paging';
import { deleteRecord, one, updateRecord } from '../database/records';
import { notes } from './notes.schema';

const { businessId, ...columns } = getTableColumns(notes);

@Injectable()
export class NotesService {
  async list({ tx }: Scope, query: PageQuery): Promise<Page<Note>> {
    const page = newestFirst(notes.createdAt, notes.id, query);
    const rows = await readRows(tx, columns, sql`${notes} ${page.clauses()}`);
    return page.of(rows, (note) => note.createdAt);
  }

  get({ tx }: Scope, id: string): Promise<Note> {
    return one(tx.select(columns).from(notes).where(eq(notes.id, id)), 'note');
  }

  async summary({ tx, isOwner }: Scope): Promise<NotesSummary> {
    if (!isOwner) return { pinned: [] };
    const pinned = await tx
      .select(columns)
      .from(notes)
      .where(eq(notes.pinned, true))
      .orderBy(desc(notes.createdAt));
    return { pinned };
  }

  create({ tx, member, now }: Scope, input: CreateNote): Promise<Note> {
    const note = {
      ...input,
      authorId: member.id,
      authorName: member.name,
      createdAt: now,
    };
    return one(tx.insert(notes).values(note).returning(columns), 'note');
  }

  async update(scope: Scope, id: string, changes: UpdateNote): Promise<Note> {
    await updateRecord(scope.tx, notes, id, changes);
    return this.get(scope, id);
  }

  async remove({ tx }: Scope, id: string): Promise<void> {
    await deleteRecord(tx, notes, id, 'note');
  }
}
