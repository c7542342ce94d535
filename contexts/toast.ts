import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getUserMessage } from '../model/UserFacingError';

const VISIBILITY_MS = { success: 2500, error: 6000 };

export function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown, fallbackMessage: string): void {
  showToast('error', getUserMessage(error, fallbackMessage));
}

export function showWriteErrorToast(error: unknown): void {
  showErrorToast(
    error,
    'That change wasn’t saved. Check that the phone has free space, then try again.',
  );
}
