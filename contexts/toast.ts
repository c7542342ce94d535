import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { UserFacingError } from '../model/UserFacingError';

const VISIBILITY_MS = { success: 2500, error: 6000 };

export function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows the message of a UserFacingError, and `fallbackMessage` for any other error. */
export function showErrorToast(error: unknown, fallbackMessage: string): void {
  showToast(
    'error',
    error instanceof UserFacingError ? error.message : fallbackMessage,
  );
}

export function showWriteErrorToast(error: unknown): void {
  showErrorToast(
    error,
    'That change wasn’t saved. Check that the phone has free space, then try again.',
  );
}
