import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Dialog, type DialogAction } from '../../components/Dialog';
import { useAppSelector } from '../../store/hooks';
import { selectExplorers, selectStoredExplorers } from '../../store/selectors';

interface DeleteAccountButtonProps {
  disabled: boolean;
  onConfirm(): void;
}

/** Calls `onConfirm` after two confirmations. */
export function DeleteAccountButton({ disabled, onConfirm }: DeleteAccountButtonProps): ReactNode {
  const [step, setStep] = useState<'closed' | 'first' | 'second'>('closed');
  const accountExplorers = useAppSelector(selectExplorers);
  const names = useAppSelector(selectStoredExplorers).map((explorer) => {
    const { nickname } = explorer.profile;
    return accountExplorers.includes(explorer) ? nickname : `${nickname} (from another account)`;
  });
  const deviceWarning = names.length > 0 ? `\n\nThis device will lose: ${names.join(', ')}.` : '';

  const closeDialog = (): void => setStep('closed');
  const confirmDeletion = (): void => {
    closeDialog();
    onConfirm();
  };
  const keepAction: DialogAction = { label: 'Keep my account', variant: 'neutral', onPress: closeDialog };

  return (
    <>
      <Button
        label="Delete Account"
        icon="trash"
        variant="danger"
        isCompact
        disabled={disabled}
        onPress={() => setStep('first')}
      />
      {step === 'first' && (
        <Dialog
          title="Delete your account?"
          message={`This erases your account and all the progress saved in it.${deviceWarning}`}
          actions={[{ label: 'Continue', variant: 'danger', onPress: () => setStep('second') }, keepAction]}
          onDismiss={closeDialog}
        />
      )}
      {/* The buttons swap positions, so that a double tap cannot confirm both dialogs. */}
      {step === 'second' && (
        <Dialog
          title="Are you sure?"
          message={`Stars, coins, pets and history cannot be brought back.${deviceWarning}`}
          actions={[keepAction, { label: 'Delete forever', variant: 'danger', onPress: confirmDeletion }]}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}
