import { safeFileName, type SharedFile } from './shared-file';

const TIME_TO_START_DOWNLOAD_MS = 60_000;

export async function shareFile(shared: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.download = safeFileName(shared.name);
  link.href = URL.createObjectURL(
    new Blob([shared.content as BlobPart], { type: shared.mimeType }),
  );
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), TIME_TO_START_DOWNLOAD_MS);
}
