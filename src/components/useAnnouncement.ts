import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces each new `message` to screen readers. iOS ignores `role="alert"` and `aria-live`. */
export const useAnnouncement = (message: string | null | undefined): void => {
    useEffect(() => {
        if (message) {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message]);
};
