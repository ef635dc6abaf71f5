import type {
  ImportChoices,
  ImportPreview,
} from '@coffee-cart/core/contracts/imports';
import { countOf, listNames } from '@coffee-cart/core/text';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PickerSheet } from '../../components/inputs/PickerSheet';
import { ListRow } from '../../components/ListRow';
import { ColumnsSheet } from './ColumnsSheet';

interface Props {
  name: string;
  preview: ImportPreview;
  choices: ImportChoices;
  onChange: (choices: ImportChoices) => void;
  onChooseFile: () => void;
}

function describeRows({ rows, headerRow, ignoredRows }: ImportPreview): string {
  const count = countOf(rows.length, 'row');
  const found =
    headerRow > 1 ? `${count} under the header in row ${headerRow}` : count;
  return ignoredRows.length > 0
    ? `${found}. Skipped as a total or header: row ${listNames(ignoredRows.map(String))}`
    : found;
}

export function FileCard({
  name,
  preview,
  choices,
  onChange,
  onChooseFile,
}: Props): ReactElement {
  const [open, setOpen] = useState<'sheets' | 'columns'>();
  const { sheets, sheet, columns } = preview;
  const unused = columns
    .filter(({ field }) => !field)
    .map(({ header }) => header);
  const close = (): void => setOpen(undefined);
  return (
    <Card rows>
      <ListRow
        icon={FileSpreadsheet}
        tone="success"
        title={name}
        subtitle={describeRows(preview)}
        actions={
          <Button
            compact
            variant="text"
            label="Change"
            aria-label="Change the file"
            onPress={onChooseFile}
          />
        }
      />
      {sheets.length > 1 && (
        <ListRow
          icon={Layers}
          title={`Sheet: ${sheet}`}
          subtitle={`One of ${sheets.length}`}
          onPress={() => setOpen('sheets')}
        />
      )}
      <ListRow
        icon={Columns3}
        title={`${columns.length - unused.length} of ${countOf(columns.length, 'column')} used`}
        subtitle={
          unused.length > 0
            ? `Not used: ${listNames(unused)}`
            : 'Check how they are read'
        }
        onPress={() => setOpen('columns')}
      />
      {open === 'sheets' && (
        <PickerSheet
          title="Sheet"
          options={sheets.map((value) => ({ value, label: value }))}
          value={sheet}
          // Corrections and answers belong to the sheet that they were made on.
          onPick={(picked) => picked !== sheet && onChange({ sheet: picked })}
          onClose={close}
        />
      )}
      {open === 'columns' && (
        <ColumnsSheet
          preview={preview}
          onClose={(corrected) => {
            close();
            if (corrected)
              onChange({
                ...choices,
                ...(sheet && { sheet }),
                columns: corrected,
              });
          }}
        />
      )}
    </Card>
  );
}
