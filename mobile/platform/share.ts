import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

const folder = (): Directory => new Directory(Paths.cache, 'shared');

export async function shareFile(bytes: ArrayBuffer, name: string, mimeType: string): Promise<void> {
  const file = new File(folder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(bytes));
  await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export function forgetSharedFiles(): void {
  if (folder().exists) folder().delete();
}

/** Only a browser that has no share sheet answers `copied`. */
export async function shareText(message: string): Promise<'offered' | 'copied'> {
  await Share.share({ message });
  return 'offered';
}
