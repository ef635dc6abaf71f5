import { IMPORT_LIMITS } from '@coffee-cart/core/contracts/imports';
import { getDocumentAsync } from 'expo-document-picker';
import { newId } from './new-id';
import type { PickedFile } from './picked-file';

export async function pickSpreadsheet(): Promise<PickedFile | null> {
  const type = ['.csv', '.tsv', '.txt', '.xlsx'];
  const [asset] =
    (await getDocumentAsync({ type, base64: false })).assets ?? [];
  if (!asset?.file) return null;
  URL.revokeObjectURL(asset.uri);
  // A copy, so that what is imported is what was previewed, if it is saved again.
  const copy = await asset.file
    .slice(0, IMPORT_LIMITS.fileBytes + 1)
    .arrayBuffer();
  return {
    id: newId(),
    name: asset.name,
    bytes: asset.file.size,
    formPart: new Blob([copy]),
  };
}
