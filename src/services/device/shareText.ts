import { Share } from 'react-native';

/** Opens the share sheet. Resolves to whether the text was copied instead, as in a browser. */
export async function shareText(title: string, text: string): Promise<boolean> {
  await Share.share({ title, message: text }, { subject: title });
  return false;
}
