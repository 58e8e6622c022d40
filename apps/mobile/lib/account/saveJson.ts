import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { onSignOut } from '@/lib/session/session';

const folder = (): Directory => new Directory(Paths.cache, 'exports');

// The app that takes the file may read it after the share sheet has closed, so it stays until now.
function eraseExports(): void {
  if (folder().exists) folder().delete();
}
onSignOut(eraseExports);

/** Offers the file through the share sheet, where it can be saved or sent. */
export async function saveJson(name: string, json: string): Promise<void> {
  eraseExports();
  folder().create();
  const file = new File(folder(), name);
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}
