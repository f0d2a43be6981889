import { Fragment, type ReactNode } from 'react';
import { backdrop } from '../../assets/art/array-garden';
import { AnswerSign } from '../kit/AnswerSign';
import { Box } from '../kit/Box';
import { Burst } from '../kit/Burst';
import { getCenter, SCENE_WIDTH } from '../kit/geometry';
import { useSceneLayout } from '../kit/Stage';
import type { GameView, SceneProps } from '../types';
import { describeGarden, formatSignText, isHarvested } from './display';
import { Field } from './Field';
import { FlowerFence } from './FlowerFence';
import { Harvest, HARVEST_DURATION_MS } from './Harvest';
import { getBedFrame, getFieldFrame, getGrownBedFrame } from './layout';
import { countPlants, type ArraysData, type ArraysMove } from './model';
import { PlantingControls } from './PlantingControls';
import { SeedPacket } from './SeedPacket';
import { TotalControls } from './TotalControls';

const LONG_SIGN_LENGTH = 22;

function Scene(props: SceneProps<ArraysData, ArraysMove>): ReactNode {
  const { item, itemIndex, move, phase, solvedCount } = props;
  const { sceneHeight } = useSceneLayout();
  const field = getFieldFrame(sceneHeight);
  const bedFrame = move.isGrown ? getGrownBedFrame(field, move.bed) : getBedFrame(field, move.bed);
  const showsWagon = isHarvested(props);
  const isAddingUp = move.isGrown && item.data.task !== 'arrange' && !showsWagon && phase !== 'wrong';
  const signText = formatSignText(props);
  const signLeft = isAddingUp ? 66 : 8;
  return (
    <>
      <FlowerFence solvedCount={solvedCount} groundY={field.y - 4} />
      <Fragment key={itemIndex}>
        <Field frame={field} bedFrame={bedFrame} state={props} />
        <Harvest bedFrame={bedFrame} state={props} />
      </Fragment>
      {move.isGrown ? (
        <Box frame={bedFrame} label={describeGarden(move.bed)} />
      ) : (
        <PlantingControls {...props} />
      )}
      {countPlants(move.bed) > 0 && (
        <AnswerSign
          frame={{ x: signLeft, y: sceneHeight - 188, width: SCENE_WIDTH - 8 - signLeft, height: 46 }}
          text={signText}
          fontSize={signText.length > LONG_SIGN_LENGTH ? 19 : 24}
        />
      )}
      {isAddingUp && <TotalControls {...props} />}
      {!isAddingUp && !showsWagon && <SeedPacket data={item.data} />}
      <Burst center={getCenter(field)} size={240} isActive={phase === 'right'} />
    </>
  );
}

export const view: GameView<ArraysData, ArraysMove> = { Scene, backdrop, playOutMs: HARVEST_DURATION_MS };
