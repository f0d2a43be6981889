import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectAccount, selectExplorers } from '../../store/selectors';
import { selectSyncStatus } from '../../store/sync/syncStatus';
import type { GrownUpsScreenProps } from '../routes';
import { AccountSummary } from './AccountSummary';
import { ActionFeedback } from './ActionFeedback';
import { DeleteAccountButton } from './DeleteAccountButton';
import { SignInButtons } from './SignInButtons';
import { UploadNotice } from './UploadNotice';
import { useAccountActions } from './useAccountActions';

export function AccountScreen({ navigation }: GrownUpsScreenProps<'Account'>): ReactNode {
  const { signInProviders } = useServices();
  const account = useAppSelector(selectAccount);
  const status = useAppSelector(selectSyncStatus);
  const hasExplorer = useAppSelector(selectExplorers).length > 0;
  // Removing the last explorer already returns to first launch.
  const showFirstLaunch = (): void => {
    if (!hasExplorer) navigation.goBack();
  };
  const { progressMessage, errorMessage, startSignIn, startSignOut, startDeletion } =
    useAccountActions(showFirstLaunch);
  const isBusy = progressMessage !== null;
  const needsSignIn = status === 'guest' || status === 'sign-in-required';

  if (!account && signInProviders.length === 0) {
    return (
      <Page title="Account" onBack={navigation.goBack}>
        <Section title="Saved on this device only">
          <AppText>
            Sign-in is not available in this version. Numberpaw works fully without an account.
          </AppText>
        </Section>
      </Page>
    );
  }

  const footer = (
    <>
      <ActionFeedback progressMessage={progressMessage} errorMessage={errorMessage} />
      {account && (
        <Button
          label="Sign out"
          icon="log-out"
          variant="neutral"
          isCompact
          disabled={isBusy}
          onPress={startSignOut}
        />
      )}
      {needsSignIn ? (
        <SignInButtons onSelect={startSignIn} />
      ) : (
        <DeleteAccountButton disabled={isBusy} onConfirm={startDeletion} />
      )}
    </>
  );
  return (
    <Page title="Account" onBack={navigation.goBack} footer={footer}>
      {account ? <AccountSummary account={account} /> : <UploadNotice />}
      <Button
        label="Privacy policy"
        icon="shield-checkmark"
        variant="neutral"
        isCompact
        onPress={() => navigation.navigate('Privacy')}
      />
    </Page>
  );
}
