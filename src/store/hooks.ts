import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import type { PetAppearance } from '../data/pets';
import type { AppDispatch, RootState } from './rootReducer';
import { selectPetAppearance } from './selectors';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function usePetAppearance(): PetAppearance {
  return useAppSelector(selectPetAppearance, shallowEqual);
}
