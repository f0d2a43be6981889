import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Dialog } from '../../components/Dialog';

// Dispatched by the Back button, Android's back button and iOS's back swipe. Other actions pass through.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks for confirmation before going back while `hasChanges` is true. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data: { action } }) =>
    BACK_ACTION_TYPES.includes(action.type) ? setPendingAction(action) : navigation.dispatch(action),
  );
  if (!pendingAction) return null;

  const closeDialog = (): void => setPendingAction(null);
  const discardChanges = (): void => {
    closeDialog();
    navigation.dispatch(pendingAction);
  };
  return (
    <Dialog
      title="Leave without saving?"
      actions={[
        { label: 'Keep editing', variant: 'accent', onPress: closeDialog },
        { label: 'Leave', variant: 'neutral', onPress: discardChanges },
      ]}
      onDismiss={closeDialog}
    />
  );
}
