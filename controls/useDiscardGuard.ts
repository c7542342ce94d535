import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from './ConfirmProvider';

/** Asks before leaving a screen with unsaved changes. The returned function leaves without asking. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isGuardDisabled = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isGuardDisabled.current ||
      (await requestConfirmation({
        title: 'Discard changes?',
        message: 'What you entered here hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function closeScreen() {
    isGuardDisabled.current = true;
    navigation.goBack();
  };
}
