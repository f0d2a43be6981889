import { useSceneLayout } from '../kit/Stage';
import { getRiverLayout, type RiverLayout } from './layout';

/** A hook, so that React Compiler memoizes the layout: it cannot where a component calls `getRiverLayout` between hooks. */
export function useRiverLayout(): RiverLayout {
  const { sceneHeight } = useSceneLayout();
  return getRiverLayout(sceneHeight);
}
