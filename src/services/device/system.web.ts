import { toOpenableLink } from './openableLink';

export const canOpenSystemSettings: boolean = false;

/** expo-linking would load the link in the app's own tab. */
export async function openWebLink(url: string): Promise<void> {
  window.open(toOpenableLink(url), '_blank', 'noopener,noreferrer');
}

export async function openSystemSettings(): Promise<void> {
  throw new Error('A web page cannot open the system settings');
}
