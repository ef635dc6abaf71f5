import type {
  ImportAction,
  ImportChoices,
  ImportCounts,
  ImportKind,
} from '@coffee-cart/core/contracts/imports';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import { useMemo, useState, type ReactElement } from 'react';
import { isRefusal } from '../../api/errors';
import { useImportPreview } from '../../api/imports';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import type { PickedFile } from '../../device/picked-file';
import { ConfirmImport } from './ConfirmImport';
import { FileCard } from './FileCard';
import { importTitle } from './kinds';
import { Outcome } from './Outcome';
import { PreviewRow } from './PreviewRow';
import { Questions } from './Questions';

interface Props {
  kind: ImportKind;
  file: PickedFile;
  onChooseFile: () => void;
  onImported: (counts: ImportCounts) => void;
}

export function Review({
  kind,
  file,
  onChooseFile,
  onImported,
}: Props): ReactElement {
  const [choices, setChoices] = useState<ImportChoices>({});
  const [wanted, setWanted] = useState<ImportAction | 'all'>('all');
  const request = { kind, file, choices };
  const query = useImportPreview(request);
  const preview = query.data;
  const filter = wanted !== 'all' && preview?.counts[wanted] ? wanted : 'all';

  // What needs a look comes first; the rest keeps the file's order.
  const rows = useMemo(() => {
    const shown =
      preview?.rows.filter(
        ({ action }) => filter === 'all' || action === filter,
      ) ?? [];
    return [
      ...shown.filter(({ errors }) => errors.length > 0),
      ...shown.filter(
        ({ errors, warnings }) => errors.length === 0 && warnings.length > 0,
      ),
      ...shown.filter(
        ({ errors, warnings }) => errors.length + warnings.length === 0,
      ),
    ];
  }, [preview, filter]);

  const chooseAnother = { label: 'Choose another file', onPress: onChooseFile };
  if (isRefusal(query.error)) {
    return (
      <Screen narrow title={importTitle(kind)} subtitle={file.name}>
        <EmptyState
          icon={FileX}
          tone="danger"
          title="That file cannot be imported"
          message={query.error.message}
          action={chooseAnother}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={importTitle(kind)}
      scroll={false}
      footer={
        preview && (
          <ConfirmImport
            request={request}
            preview={preview}
            isStale={query.isPlaceholderData}
            onImported={onImported}
          />
        )
      }
    >
      <List
        query={query}
        items={rows}
        keyOf={({ row }) => `${row}`}
        renderItem={(row) => <PreviewRow row={row} />}
        empty={{
          icon: FileSpreadsheet,
          title: 'No rows under the header',
          message: 'Pick another sheet or another file.',
          action: chooseAnother,
        }}
        header={
          preview && (
            <>
              <FileCard
                name={file.name}
                preview={preview}
                choices={choices}
                onChange={setChoices}
                onChooseFile={onChooseFile}
              />
              <Questions
                questions={preview.questions}
                answers={choices.answers}
                onAnswer={(id, value) =>
                  setChoices({
                    ...choices,
                    answers: { ...choices.answers, [id]: value },
                  })
                }
              />
              {preview.rows.length > 0 && (
                <Outcome
                  preview={preview}
                  filter={filter}
                  onFilter={setWanted}
                />
              )}
            </>
          )
        }
      />
    </Screen>
  );
}
