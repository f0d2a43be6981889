import type { ReactNode } from 'react';
import { backdrop, blueBalloon, greenBalloon, redBalloon } from '../../assets/art/pizza-party';
import { createRange, getElement } from '../../engine/arrays';
import { Burst } from '../kit/Burst';
import { SCENE_WIDTH } from '../kit/geometry';
import { SceneButton } from '../kit/SceneButton';
import { useSceneLayout } from '../kit/Stage';
import { TrophyRow } from '../kit/TrophyRow';
import type { GameView, SceneProps } from '../types';
import { CuttingBoard } from './CuttingBoard';
import { getTableTop } from './layout';
import type { FractionsData, FractionsMove } from './model';
import { ServingTable } from './ServingTable';

const BALLOONS = [redBalloon, blueBalloon, greenBalloon];
const BALLOON_COUNT = 10;

function Scene(props: SceneProps<FractionsData, FractionsMove>): ReactNode {
  const {
    item: { data },
    itemIndex,
    move,
    phase,
    solvedCount,
    onCommit,
  } = props;
  const { sceneHeight } = useSceneLayout();
  const tableTop = getTableTop(sceneHeight);
  const hasTools = data.task === 'cut' && data.numerator > 0;
  const balloonArch = createRange(BALLOON_COUNT).map((index) => ({
    source: getElement(BALLOONS, index % BALLOONS.length),
    frame: { x: index * 35.5, y: tableTop - 156 + (index - 4.5) ** 2, width: 40, height: 64 },
  }));
  return (
    <>
      <TrophyRow trophies={balloonArch} solvedCount={solvedCount} />
      {data.task === 'cut' ? (
        <CuttingBoard key={itemIndex} {...props} data={data} />
      ) : (
        <ServingTable key={itemIndex} {...props} data={data} />
      )}
      <SceneButton
        label="Serve!"
        icon="restaurant"
        frame={{ x: hasTools ? 206 : 106, y: sceneHeight - 72, width: 148, height: 64 }}
        onPress={() => onCommit(move)}
      />
      <Burst center={{ x: SCENE_WIDTH / 2, y: tableTop }} size={240} isActive={phase === 'right'} />
    </>
  );
}

export const view: GameView<FractionsData, FractionsMove> = { Scene, backdrop, playOutMs: 1500 };
