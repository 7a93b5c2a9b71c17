import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Announces `message` when it appears or changes. iOS has no live regions, so `aria-live` serves only Android. */
export function useVoiceOverAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    }
  }, [message]);
}
