import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useConfirmation } from '../ui/ConfirmDialog';

/** Asks before any navigation removes the screen while `hasUnsavedChanges`. */
export function useLeaveGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const askConfirmation = useConfirmation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await askConfirmation({
      title: 'Discard your changes?',
      message: 'What you have entered here will be lost.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
