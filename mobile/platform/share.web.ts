import * as Clipboard from 'expo-clipboard';

export async function shareFile(bytes: ArrayBuffer, name: string, mimeType: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

/** A page cannot delete the browser's downloads. */
export function forgetSharedFiles(): void {}

export async function shareText(text: string): Promise<'offered' | 'copied'> {
  // At a desk, a message is pasted into a mail or a chat that is open already.
  if ('share' in navigator && matchMedia('(pointer: coarse)').matches) {
    await navigator.share({ text }).catch((error: Error) => {
      if (error.name !== 'AbortError') throw error;
    });
    return 'offered';
  }
  if (!(await Clipboard.setStringAsync(text))) throw new Error('This browser did not allow copying.');
  return 'copied';
}
