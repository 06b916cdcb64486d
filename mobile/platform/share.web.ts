export async function shareFile(bytes: ArrayBuffer, name: string, mimeType: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

/** A page cannot delete the browser's downloads. */
export function forgetSharedFiles(): void {}
