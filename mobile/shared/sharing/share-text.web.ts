import { Clipboard } from 'react-native';

/** Offers text in the browser's share sheet, or copies it where there is none. */
export async function shareText(text: string): Promise<'offered' | 'copied'> {
  if (!navigator.share) {
    // Unlike `navigator.clipboard`, this also works over plain http, where no browser has a sheet.
    Clipboard.setString(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: DOMException) => {
    // A browser reports the closing of its sheet as an error.
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
}
