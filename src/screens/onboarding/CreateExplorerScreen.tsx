import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { useServices } from '../../services/ServicesContext';
import { addExplorer } from '../../store/familyThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAccount } from '../../store/selectors';
import type { RootScreenProps } from '../routes';
import { ExplorerForm } from './ExplorerForm';

export function CreateExplorerScreen({ navigation }: RootScreenProps<'CreateExplorer'>): ReactNode {
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  const { signInProviders } = useServices();
  // A family's second device signs in here, so that nobody has to create a duplicate explorer.
  const accountButton = signInProviders.length > 0 && (
    <Button
      label={account ? 'Grown-ups: account' : 'Grown-ups: sign in'}
      icon="lock-closed"
      variant="neutral"
      isCompact
      onPress={() => navigation.navigate('GrownUps', { destination: 'Account' })}
    />
  );
  return (
    <ExplorerForm
      title="Create your explorer"
      submitLabel="Let's go"
      secondaryAction={accountButton}
      onSubmit={(nickname, petId) => dispatch(addExplorer(nickname, petId))}
    />
  );
}
