import type { ReactElement } from 'react';
import { partOf } from '../../../api/record-in';
import { QueryScreen } from '../../../components/QueryScreen';
import { findById, useRecipeBook, type Book } from '../use-recipe-book';

export interface Editing<Record> {
  book: Book;
  title: string;
  record?: Record;
  template?: Record;
}

interface Props<Record> {
  noun: string;
  listOf: (book: Book) => readonly Record[];
  id?: string;
  copyOf?: string;
  children: (editing: Editing<Record>) => ReactElement;
}

/** Waits for the book, and for the recipe to change or to copy. */
export function RecipeLoader<Record extends { id: string; name: string }>({
  noun,
  listOf,
  id,
  copyOf,
  children,
}: Props<Record>): ReactElement {
  const title = `${id ? 'Edit' : 'New'} ${noun}`;
  const editing = partOf(
    useRecipeBook(),
    (book): Editing<Record> | undefined => {
      const found = findById(listOf(book), id ?? copyOf);
      if (id) return found && { book, title, record: found };
      return {
        book,
        title,
        template: found && { ...found, name: `${found.name} copy` },
      };
    },
  );
  return (
    <QueryScreen title={title} query={editing}>
      {children}
    </QueryScreen>
  );
}
