import type { ReactNode } from 'react';
import { addExplorer } from '../../store/familyThunks';
import { useAppDispatch } from '../../store/hooks';
import { ExplorerForm } from '../onboarding/ExplorerForm';
import type { GrownUpsScreenProps } from '../routes';

export function AddExplorerScreen({ navigation }: GrownUpsScreenProps<'AddExplorer'>): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <ExplorerForm
      title="New explorer"
      submitLabel="Add explorer"
      onBack={navigation.goBack}
      onSubmit={(nickname, petId) => {
        dispatch(addExplorer(nickname, petId));
        navigation.popTo('Profiles');
      }}
    />
  );
}
