const DOUBLE_TAP_MS = 500;

async function download(file: File): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  // No sheet covers the button here, so the share lasts until a second tap has passed.
  await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
  URL.revokeObjectURL(link.href);
}

/** Offers a base64 PNG in the browser's share sheet, or downloads it where there is none. */
export async function sharePng(png: string, fileName: string): Promise<void> {
  const binary = atob(png);
  const bytes = new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
  const file = new File([bytes], fileName, { type: 'image/png' });
  if (!navigator.canShare?.({ files: [file] })) return download(file);
  try {
    await navigator.share({ files: [file] });
  } catch (error) {
    const { name } = error as DOMException;
    // A browser refuses its sheet once the tap is a few seconds old, as after a slow capture.
    if (name === 'NotAllowedError') return download(file);
    if (name !== 'AbortError') throw error;
  }
}
