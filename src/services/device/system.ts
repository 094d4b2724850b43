import { openSettings, openURL } from 'expo-linking';
import { toOpenableLink } from './openableLink';

export const canOpenSystemSettings: boolean = true;

export async function openWebLink(url: string): Promise<void> {
  await openURL(toOpenableLink(url));
}

export function openSystemSettings(): Promise<void> {
  return openSettings();
}
