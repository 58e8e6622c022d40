import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

export async function sharePicture(pngBase64: string): Promise<void> {
  const file = new File(Paths.cache, 'code.png');
  file.write(pngBase64.replace(/\s/g, ''), { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
}
