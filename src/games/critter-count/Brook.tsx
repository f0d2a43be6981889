import type { ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { berryLeaf, brook, bunchLeaf } from '../../assets/art/critter-count';
import { Picture } from '../../components/Picture';
import { formatCount } from '../../engine/words';
import { getCenter, getFrameStyle } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { useSceneLayout } from '../kit/Stage';
import { getBrookFrame } from './layout';
import { Roamer, useRoamingSeconds } from './Roamer';
import { createLaneRoute } from './roaming';

const LEAVES = [
  { berryCount: 1, source: berryLeaf },
  { berryCount: 5, source: bunchLeaf },
  { berryCount: 1, source: berryLeaf },
];
const LEAF_SIZE = { width: 84, height: 56 };

/** Leaves that drift by with one berry or five, for the child to catch. */
export function Brook({ onCatch }: { onCatch(berryCount: number): void }): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const seconds = useRoamingSeconds(true);
  const catchBerries = useLatestCallback(onCatch);
  const frame = getBrookFrame(sceneHeight);
  return (
    <>
      <Picture source={brook} style={getFrameStyle({ x: -90, y: frame.y - 5, width: 540, height: 72 })} />
      {LEAVES.map(({ berryCount, source }, index) => (
        <Roamer
          key={index}
          label={`Catch ${formatCount(berryCount, 'berry', 'berries')}`}
          route={createLaneRoute(index, LEAVES.length, frame)}
          seconds={seconds}
          onTap={() => catchBerries(berryCount)}
          onDrop={() => {
            catchBerries(berryCount);
            return false;
          }}
        >
          <Picture source={source} style={LEAF_SIZE} />
        </Roamer>
      ))}
      <GuideHand controlId="critter-count/berries" from={getCenter(frame)} />
    </>
  );
}
