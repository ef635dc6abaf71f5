import type { Versioned } from '@coffee-cart/core/contracts/menu';
import { useEffect, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { hasCode } from '../../../api/errors';
import type { RecipeWrites } from '../../../api/menu';
import {
  changesFrom,
  useSaveForm,
  type SaveForm,
} from '../../../components/form/use-save-form';
import { useNav } from '../../../navigation/use-nav';
import type { Book } from '../use-recipe-book';

export interface Saved {
  name: string;
  id: string;
  version: number;
}

/** How one kind of recipe goes into a form, and out of it. */
export interface RecipeKind<Record, Values, Input> {
  noun: string;
  listOf: (book: Book) => readonly Record[];
  /** The screen that shows a new one; without it, saving goes back. */
  page?: 'Drink' | 'Batch';
  writes: RecipeWrites<Record, Input, Partial<Input> & Versioned>;
  toValues: (record?: Record) => Values;
  toInput: (values: Values) => Input;
  /** A fact to a line, for comparing two versions. */
  describe: (values: Values, words: Words) => string[];
}

export interface Words {
  money: (amount: string | null) => string;
  optionName: (id: string) => string;
}

export interface Conflict {
  theirs: (words: Words) => string[];
  mine: (words: Words) => string[];
  keepMine: () => void;
  takeTheirs: () => void;
  dismiss: () => void;
}

export interface Editing<Record> {
  book: Book;
  title: string;
  /** The recipe to change; without it, saving creates one. */
  record?: Record;
  /** What a new recipe starts as. */
  template?: Record;
}

export interface Editor<
  Values extends FieldValues,
  Record = unknown,
> extends Editing<Record> {
  form: SaveForm<Values>;
  conflict: Conflict | null;
}

/** A form that saves against the version that it opened, and reports a clash. */
export function useRecipeForm<
  Record extends Saved,
  Values extends FieldValues,
  Input extends FieldValues,
>(
  {
    page,
    writes,
    toValues,
    toInput,
    describe,
  }: RecipeKind<Record, Values, Input>,
  editing: Editing<Record>,
): Editor<Values, Record> {
  const { record, template } = editing;
  const { back, replace } = useNav();
  const base = useRef(record);
  const [theirs, setTheirs] = useState<Record | null>(null);
  const [defaultValues] = useState(() => toValues(record ?? template));
  const form = useSaveForm({
    defaultValues,
    save: (values) => {
      const opened = base.current;
      if (!opened) return writes.create(toInput(values));
      const changes = changesFrom(toInput(toValues(opened)), toInput(values));
      return writes.update(opened.id, { ...changes, version: opened.version });
    },
    onSaved: (saved) => {
      base.current = saved;
      if (page && !record) replace(page, { id: saved.id });
      else back();
    },
    onError: (error) => {
      if (hasCode(error, 'stale')) setTheirs(error.current as Record);
      return hasCode(error, 'stale');
    },
  });

  // The form may have opened on a saved copy. Until something is typed, follow the server.
  const { dirty, reset } = form;
  useEffect(() => {
    if (!dirty && record && record.version > (base.current?.version ?? 0)) {
      base.current = record;
      reset(toValues(record));
    }
  }, [record, dirty, reset, toValues]);

  function settle(other: Record, then: () => unknown): void {
    base.current = other;
    setTheirs(null);
    then();
  }
  return {
    ...editing,
    form,
    conflict: theirs && {
      theirs: (words) => describe(toValues(theirs), words),
      mine: (words) => describe(form.getValues(), words),
      keepMine: () => settle(theirs, form.submit),
      takeTheirs: () => settle(theirs, () => reset(toValues(theirs))),
      dismiss: () => setTheirs(null),
    },
  };
}
