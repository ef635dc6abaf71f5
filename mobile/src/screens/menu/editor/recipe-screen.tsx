import type { ComponentType, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { partOf } from '../../../api/record-in';
import { QueryScreen } from '../../../components/QueryScreen';
import { findById, useRecipeBook } from '../use-recipe-book';
import {
  useRecipeForm,
  type Editing,
  type Editor,
  type RecipeKind,
  type Saved,
} from './use-recipe-form';

type Params = { id?: string; copyOf?: string } | undefined;

/** An editor's screen. It waits for the book, and for the recipe to change or copy. */
export function recipeScreen<
  Record extends Saved,
  Values extends FieldValues,
  Input extends FieldValues,
>(
  kind: RecipeKind<Record, Values, Input>,
  Fields: ComponentType<Editor<Values, Record>>,
): ComponentType<{ route: { params: Params } }> {
  function Loaded(editing: Editing<Record>): ReactElement {
    return <Fields {...useRecipeForm(kind, editing)} />;
  }

  return function RecipeScreen({ route: { params: { id, copyOf } = {} } }) {
    const title = `${id ? 'Edit' : 'New'} ${kind.noun}`;
    const query = partOf(
      useRecipeBook(),
      (book): Editing<Record> | undefined => {
        const found = findById(kind.listOf(book), id ?? copyOf);
        if (id) return found && { book, title, record: found };
        return {
          book,
          title,
          template: found && { ...found, name: `${found.name} copy` },
        };
      },
    );
    return (
      <QueryScreen title={title} query={query}>
        {(editing) => <Loaded {...editing} />}
      </QueryScreen>
    );
  };
}
