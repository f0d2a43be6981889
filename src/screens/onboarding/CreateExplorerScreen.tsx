import type { ReactNode } from 'react';
import { addExplorer } from '../../store/familyThunks';
import { useAppDispatch } from '../../store/hooks';
import { ExplorerForm } from './ExplorerForm';

export function CreateExplorerScreen(): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <ExplorerForm
      title="Create your explorer"
      submitLabel="Let's go"
      onSubmit={(nickname, petId) => dispatch(addExplorer(nickname, petId))}
    />
  );
}
