import type { NamedSource } from '@coffee-cart/core/contracts/menu';
import { withHolders } from '@coffee-cart/core/costing';
import { formatPack } from '@coffee-cart/core/stock';
import { formatAmount, type Unit } from '@coffee-cart/core/units';
import { useMemo, useState, type ReactElement } from 'react';
import { useBusiness } from '../../../auth/account';
import { PickerSheet } from '../../../components/inputs/PickerSheet';
import { QuickItemSheet } from '../../stock/QuickItemSheet';
import type { Book } from '../use-recipe-book';

export type PickedSource = NamedSource & { unit: Unit };

interface Props {
  book: Book;
  /** The batch being edited: it and those that hold it would make a loop. */
  within?: string;
  onPick: (source: PickedSource) => void;
  /** Draws the control that opens the picker. */
  children: (open: () => void) => ReactElement;
}

/** Searches batches and stock items, and can create an item on the spot. */
export function SourcePicker({
  book,
  within,
  onPick,
  children,
}: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const [newName, setNewName] = useState<string | null>(null);
  return (
    <>
      {children(() => setOpen(true))}
      {isOpen && (
        <Choices
          book={book}
          within={within}
          onPick={onPick}
          onCreate={setNewName}
          onClose={() => setOpen(false)}
        />
      )}
      {newName !== null && (
        <QuickItemSheet
          name={newName}
          onClose={() => setNewName(null)}
          onCreated={({ id, name, unit }) =>
            onPick({ inventoryItemId: id, name, unit })
          }
        />
      )}
    </>
  );
}

interface ChoicesProps extends Omit<Props, 'children'> {
  onCreate: (name: string) => void;
  onClose: () => void;
}

function Choices({
  book: { batches, ingredients },
  within,
  onPick,
  ...sheet
}: ChoicesProps): ReactElement {
  const { currency } = useBusiness();
  const options = useMemo(() => {
    const looping = withHolders(within ? [within] : [], batches);
    return [
      ...batches
        .filter(({ id, archived }) => !archived && !looping.has(id))
        .map(({ id, name, yieldQuantity, yieldUnit }) => ({
          value: id,
          label: name,
          detail: `Batch of ${formatAmount(yieldQuantity, yieldUnit)}`,
          source: { batchId: id, name, unit: yieldUnit },
        })),
      ...ingredients.map(({ id, name, unit, pack }) => ({
        value: id,
        label: name,
        detail: pack ? formatPack(pack, currency) : 'No price yet',
        source: { inventoryItemId: id, name, unit },
      })),
    ];
  }, [batches, ingredients, within, currency]);

  function pick(id: string): void {
    const picked = options.find(({ value }) => value === id);
    if (picked) onPick(picked.source);
  }
  return (
    <PickerSheet
      title="Ingredient"
      options={options}
      onPick={pick}
      createLabel="New stock item"
      {...sheet}
    />
  );
}
