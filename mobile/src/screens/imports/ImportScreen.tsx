import {
  IMPORT_KINDS,
  IMPORT_LIMITS,
  type ImportCounts,
  type ImportKind,
} from '@coffee-cart/core/contracts/imports';
import { useState, type ReactElement } from 'react';
import { messageOf } from '../../api/errors';
import { inform } from '../../components/overlays/dialog';
import { pickSpreadsheet } from '../../device/documents';
import type { PickedFile } from '../../device/picked-file';
import type { RouteProps } from '../../navigation/routes';
import NotFoundScreen from '../home/NotFoundScreen';
import { ChooseFile } from './ChooseFile';
import { Imported } from './Imported';
import { Review } from './Review';

function ImportSteps({ kind }: { kind: ImportKind }): ReactElement {
  const [file, setFile] = useState<PickedFile>();
  const [counts, setCounts] = useState<ImportCounts>();

  async function chooseFile(): Promise<void> {
    try {
      const picked = await pickSpreadsheet();
      if (!picked) return;
      if (picked.bytes > IMPORT_LIMITS.fileBytes) {
        throw new Error(
          'It is larger than 10 MB. Split it, or save the one sheet that you need as CSV.',
        );
      }
      setFile(picked);
    } catch (error) {
      void inform({
        title: 'That file cannot be imported',
        message: messageOf(error),
        tone: 'danger',
      });
    }
  }

  if (counts) return <Imported kind={kind} counts={counts} />;
  return file ? (
    <Review
      key={file.id}
      kind={kind}
      file={file}
      onChooseFile={chooseFile}
      onImported={setCounts}
    />
  ) : (
    <ChooseFile kind={kind} onChooseFile={chooseFile} />
  );
}

export default function ImportScreen({
  route,
}: RouteProps<'Import'>): ReactElement {
  const { kind } = route.params;
  return IMPORT_KINDS.includes(kind) ? (
    <ImportSteps key={kind} kind={kind} />
  ) : (
    <NotFoundScreen />
  );
}
