import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader read `message` when it appears or changes. On a phone, `role="alert"` announces nothing. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
