import type {
  ImportChoices,
  ImportPreview,
} from '@coffee-cart/core/contracts/imports';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { SelectBox } from '../../components/inputs/SelectBox';
import { Sheet } from '../../components/Sheet';

const NOT_USED = 'not-used';

interface Props {
  preview: ImportPreview;
  /** Gets every column's field, if any was changed. */
  onClose: (corrected: ImportChoices['columns']) => void;
}

export function ColumnsSheet({ preview, onClose }: Props): ReactElement {
  const [columns, setColumns] = useState(preview.columns);
  const options = [
    { value: NOT_USED, label: 'Not used' },
    ...preview.fields.map(({ key, label }) => ({ value: key, label })),
  ];

  /** A field comes from one column, so the column that had it lets it go. */
  const assign = (index: number, field: string | null): void =>
    setColumns(
      columns.map((column) => {
        if (column.index === index) return { ...column, field };
        return column.field === field ? { ...column, field: null } : column;
      }),
    );
  const close = (): void =>
    onClose(
      columns === preview.columns
        ? undefined
        : Object.fromEntries(columns.map(({ index, field }) => [index, field])),
    );

  return (
    <Sheet
      title="Read each column as"
      onClose={close}
      footer={<Button label="Done" onPress={close} />}
    >
      {columns.map(({ index, header, sample, field }) => (
        <SelectBox
          key={index}
          label={header}
          hint={sample ? `First value: ${sample}` : 'Empty'}
          options={options}
          value={field ?? NOT_USED}
          onChange={(value) => assign(index, value === NOT_USED ? null : value)}
        />
      ))}
    </Sheet>
  );
}
