import { useState } from 'react';
import type { SignInProvider } from '../../services/signIn/types';
import { deleteAccount, signIn, signOut } from '../../store/accountThunks';
import { useAppDispatch } from '../../store/hooks';
import { useOpenGate } from '../gate/GateContext';

interface AccountActions {
  /** Describes the action in progress. User-facing, as is `errorMessage`. */
  progressMessage: string | null;
  errorMessage: string | null;
  startSignIn(provider: SignInProvider): void;
  startSignOut(): void;
  startDeletion(): void;
}

export function useAccountActions(onDeleted: () => void): AccountActions {
  const dispatch = useAppDispatch();
  const { keepOpenDuring } = useOpenGate();
  const [progressMessage, setProgressMessage] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const runAction = async (message: string, action: () => Promise<void>): Promise<void> => {
    if (progressMessage !== null) return;
    setErrorMessage(null);
    setProgressMessage(message);
    await keepOpenDuring(action);
    setProgressMessage(null);
  };

  return {
    progressMessage,
    errorMessage,
    startSignIn: (provider) =>
      runAction('Signing in…', async () => {
        if (!(await dispatch(signIn(provider)))) setErrorMessage("Sign-in didn't finish");
      }),
    startSignOut: () => runAction('Saving and signing out…', () => dispatch(signOut())),
    startDeletion: () =>
      runAction('Deleting your account…', async () => {
        const result = await dispatch(deleteAccount());
        if (result === 'deleted') onDeleted();
        if (result === 'failed') setErrorMessage('Connect to the internet to delete your account');
      }),
  };
}
