import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName, type SharedFile } from './shared-file';

/** A place for a file that another app is about to read. */
export function outgoingFile(name: string): File {
  const folder = new Directory(Paths.cache, 'outgoing');
  folder.create({ idempotent: true });
  const file = new File(folder, safeFileName(name));
  if (file.exists) file.delete();
  return file;
}

/** Opens the share sheet. On the web the file is downloaded. */
export async function shareFile(shared: SharedFile): Promise<void> {
  const file = outgoingFile(shared.name);
  file.create();
  file.write(shared.content);
  await shareAsync(file.uri, {
    mimeType: shared.mimeType,
    dialogTitle: shared.name,
  });
}
