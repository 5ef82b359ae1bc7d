import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** The app that was handed a picture may read it long after the sheet has closed. */
const KEEP_MS = 24 * 60 * 60 * 1000;

/** Offers a base64 PNG in the share sheet. Resolves when the sheet closes, also on Cancel. */
export async function sharePng(png: string, fileName: string): Promise<void> {
  const folder = new Directory(Paths.cache, 'shared-pictures');
  folder.create({ idempotent: true });
  for (const old of folder.list()) {
    if (old instanceof File && Date.now() - (old.lastModified ?? 0) > KEEP_MS) old.delete();
  }
  const file = new File(folder, fileName);
  file.create({ overwrite: true });
  file.write(png, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
}
