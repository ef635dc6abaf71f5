import type {
  ImportCounts,
  ImportPreview,
} from '@coffee-cart/core/contracts/imports';
import { countOf } from '@coffee-cart/core/text';
import { useState, type ReactElement } from 'react';
import { messageOf } from '../../api/errors';
import {
  applyImport,
  type ImportRequest,
  type ImportStage,
} from '../../api/imports';
import { useWrite } from '../../api/use-write';
import { Button } from '../../components/Button';
import { CheckRow } from '../../components/CheckRow';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { IMPORTS } from './kinds';

const STARTING: ImportStage = { label: 'Sending the file', fraction: 0 };

interface Props {
  request: ImportRequest;
  preview: ImportPreview;
  /** The preview is still that of earlier choices. */
  isStale: boolean;
  onImported: (counts: ImportCounts) => void;
}

export function ConfirmImport({
  request,
  preview,
  isStale,
  onImported,
}: Props): ReactElement {
  // The owner agrees to leave out these errors, not those of a later preview.
  const [skippedIn, setSkippedIn] = useState<ImportPreview>();
  const [stage, setStage] = useState(STARTING);
  const skipErrors = skippedIn === preview;
  const save = useWrite(
    () => {
      setStage(STARTING);
      return applyImport(
        { ...request, choices: { ...request.choices, skipErrors } },
        setStage,
      );
    },
    { onSuccess: ({ counts }) => onImported(counts), onError: () => undefined },
  );

  if (save.isPending) {
    return (
      <Stack gap="sm">
        <Text variant="strong" numeric aria-live="polite">
          {stage.label}
        </Text>
        <ProgressBar label="Import" fraction={stage.fraction} />
      </Stack>
    );
  }

  const { noun } = IMPORTS[request.kind];
  const { counts, questions } = preview;
  const changes = counts.create + counts.update;
  const open = questions.filter(({ answer }) => answer === null).length;
  const canSave = open === 0 && changes > 0;
  const nothing =
    counts.error > 0 || counts.unchanged === 0
      ? 'Nothing to import'
      : 'Already up to date';
  const label = changes > 0 ? `Import ${countOf(changes, noun)}` : nothing;
  return (
    <>
      {save.error && <Notice tone="danger" message={messageOf(save.error)} />}
      {canSave && counts.error > 0 && (
        <CheckRow
          label={`Leave out ${countOf(counts.error, noun)} with errors`}
          checked={skipErrors}
          onChange={(checked) => setSkippedIn(checked ? preview : undefined)}
        />
      )}
      <Button
        needsConnection
        label={open > 0 ? `Answer ${countOf(open, 'question')} above` : label}
        busy={isStale}
        disabled={!canSave || (counts.error > 0 && !skipErrors)}
        onPress={() => save.mutate()}
      />
    </>
  );
}
