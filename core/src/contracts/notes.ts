import type { Instant } from '../dates';

export interface Note {
  id: string;
  body: string;
  pinned: boolean;
  authorId: string;
  authorName: string;
  createdAt: Instant;
}

export interface CreateNote {
  body: string;
  pinned?: boolean;
}

export type UpdateNote = Partial<CreateNote>;

export interface NotesSummary {
  /** Newest first; empty for employees. */
  pinned: Note[];
}
