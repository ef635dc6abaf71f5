import { getDocumentAsync } from 'expo-document-picker';
import { newId } from './new-id';
import type { PickedFile } from './picked-file';

/** Offers every file, since phones disagree on the type of a CSV. */
export async function pickSpreadsheet(): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return null;
  const part = {
    uri: asset.uri,
    name: 'spreadsheet',
    type: 'application/octet-stream',
  };
  return {
    id: newId(),
    name: asset.name,
    bytes: asset.size ?? 0,
    formPart: part as unknown as Blob,
  };
}
