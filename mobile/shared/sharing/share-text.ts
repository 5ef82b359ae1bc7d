import { Share } from 'react-native';

/** Offers text in the share sheet. Resolves when the sheet closes, also on Cancel. */
export async function shareText(text: string): Promise<'offered' | 'copied'> {
  await Share.share({ message: text });
  return 'offered';
}
