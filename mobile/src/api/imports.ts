import {
  PROGRESS_TYPE,
  type ExportKind,
  type ImportChoices,
  type ImportEvent,
  type ImportKind,
  type ImportPreview,
  type ImportResult,
} from '@coffee-cart/core/contracts/imports';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PickedFile } from '../device/picked-file';
import { api } from './client';
import { http, UPLOAD } from './http';

const IMPORT_TIMEOUT_MS = 600_000;

export interface ImportRequest {
  kind: ImportKind;
  file: PickedFile;
  choices: ImportChoices;
}

export interface ImportStage {
  label: string;
  fraction: number;
}

function toForm({ file, choices }: ImportRequest): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(choices)) {
    form.append(
      name,
      typeof value === 'string' ? value : JSON.stringify(value),
    );
  }
  form.append('file', file.formPart);
  return form;
}

/** Keeps the last preview on screen while a correction is being read. */
export function useImportPreview(
  request: ImportRequest,
): UseQueryResult<ImportPreview> {
  const { kind, file, choices } = request;
  return useQuery({
    queryKey: ['import-preview', kind, file.id, choices],
    queryFn: ({ signal }) =>
      api.upload<ImportPreview>(`/imports/${kind}/preview`, toForm(request), {
        signal,
      }),
    placeholderData: (previous) => previous,
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
    meta: { persist: false, immutable: true },
  });
}

/** The last line that has arrived whole. A refusal is a single such line. */
function lastEvent(text: string): ImportEvent | undefined {
  const line = text.match(/^\{.*\}$/gm)?.at(-1);
  return line ? JSON.parse(line) : undefined;
}

/** Needs no idempotency key: importing a file again changes nothing. */
export async function applyImport(
  request: ImportRequest,
  onStage: (stage: ImportStage) => void,
): Promise<ImportResult> {
  const { data } = await http.post<ImportEvent | undefined>(
    `/imports/${request.kind}`,
    toForm(request),
    {
      timeout: IMPORT_TIMEOUT_MS,
      headers: { ...UPLOAD.headers, Accept: PROGRESS_TYPE },
      transformResponse: (text) => lastEvent(String(text)),
      onUploadProgress: ({ progress = 0 }) =>
        onStage({
          label: progress < 1 ? 'Sending the file' : 'Reading the file',
          fraction: progress / 5,
        }),
      onDownloadProgress: ({ event }) => {
        const latest = lastEvent(event?.target?.responseText ?? '');
        if (!latest || !('saved' in latest)) return;
        const { saved, total } = latest;
        onStage({
          label: `Saving: ${saved} of ${total}`,
          fraction: 0.2 + (0.8 * saved) / total,
        });
      },
    },
  );
  if (data && 'counts' in data) return data;
  throw new Error(
    'The connection broke. Import again: nothing is saved twice.',
  );
}

/** Decoding drops the byte-order mark, which Excel needs to read accents. */
const withMark = (text: string): string => text.replace(/^\uFEFF?/, '\uFEFF');

export const readTemplate = async (kind: ImportKind): Promise<string> =>
  withMark(await api.get<string>(`/imports/${kind}/template`));

export const readExport = async (kind: ExportKind): Promise<string> =>
  withMark(await api.get<string>(`/exports/${kind}`));
