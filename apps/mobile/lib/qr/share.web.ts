import { setStringAsync } from 'expo-clipboard';
import { toast } from '@/lib/toast';

/** Many desktop browsers have no share sheet. */
export async function shareText(message: string): Promise<void> {
  if (typeof navigator.share === 'function') {
    return navigator.share({ text: message }).catch((error: DOMException) => {
      if (error.name !== 'AbortError') throw error;
    });
  }
  if (!(await setStringAsync(message))) throw new Error('The clipboard refused');
  toast.success('Copied. Paste it into a message.');
}

export async function sharePicture(pngBase64: string): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:image/png;base64,${pngBase64}`;
  link.download = 'code.png';
  link.click();
}
