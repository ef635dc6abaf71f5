import type {
  CreateNote,
  Note,
  UpdateNote,
} from '@coffee-cart/core/contracts/notes';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from './client';

const pinnedFirst = (notes: Note[]): Note[] =>
  [...notes].sort((a, b) => Number(b.pinned) - Number(a.pinned));

export const useNotes = (): UseQueryResult<Note[]> =>
  useQuery({
    queryKey: ['notes'],
    queryFn: () => api.list<Note>('/notes'),
    select: pinnedFirst,
  });

export const createNote = (note: CreateNote): Promise<Note> =>
  api.post('/notes', note);

export const updateNote = (id: string, changes: UpdateNote): Promise<Note> =>
  api.patch(`/notes/${id}`, changes);

export const deleteNote = (id: string): Promise<void> =>
  api.delete(`/notes/${id}`);
