import { useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { FormScreen } from '../../../components/form/FormScreen';
import { ConflictSheet } from './ConflictSheet';
import { LiveCosts } from './LiveCosts';
import type { RowsValues } from './rows';
import type { Editor } from './use-recipe-form';

interface Props<Values extends RowsValues> extends Editor<Values> {
  /** Stays in view above the save button. */
  figures?: ReactNode;
  children: ReactNode;
}

/** The frame of the drink, batch and option editors. */
export function RecipeForm<Values extends RowsValues>({
  form,
  conflict,
  title,
  book,
  figures,
  children,
}: Props<Values>): ReactElement {
  // Its methods never change, and its state would redraw every line when it did.
  const [methods] = useState(form);
  return (
    <FormProvider {...methods}>
      <LiveCosts coster={book.coster}>
        <FormScreen form={form} title={title} footer={figures}>
          {children}
        </FormScreen>
      </LiveCosts>
      {conflict && <ConflictSheet conflict={conflict} options={book.options} />}
    </FormProvider>
  );
}
