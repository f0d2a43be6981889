import type { ReactNode } from 'react';
import { Dialog } from '../../components/Dialog';
import { Pet } from '../../components/pet/Pet';
import { getPetAppearance } from '../../engine/explorer';
import type { Explorer } from '../../engine/model';

interface DeleteExplorerDialogProps {
  explorer: Explorer;
  onConfirm(): void;
  onCancel(): void;
}

export function DeleteExplorerDialog({
  explorer,
  onConfirm,
  onCancel,
}: DeleteExplorerDialogProps): ReactNode {
  const { nickname, ownerUserId } = explorer.profile;
  const scope = ownerUserId === null ? 'this device' : 'this device, your account and your other devices';
  return (
    <Dialog
      title={`Delete ${nickname}?`}
      message={`Their progress, coins and pets will be removed from ${scope}. This cannot be undone.`}
      illustration={<Pet appearance={getPetAppearance(explorer)} width={80} mood="thinking" isStill />}
      actions={[
        { label: 'Delete for good', icon: 'trash', variant: 'danger', onPress: onConfirm },
        { label: 'Cancel', variant: 'neutral', onPress: onCancel },
      ]}
      onDismiss={onCancel}
    />
  );
}
