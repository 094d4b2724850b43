import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces a message to a phone's screen reader. A browser uses the element's ARIA role instead. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
